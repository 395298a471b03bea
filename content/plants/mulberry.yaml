botanical: Morus nigra
family: Moraceae
group: fruit
life: perennial
part: fruit
sun: full
frost: hardy
waterEveryDays: 14
soilPh: [5.5, 7.0]
spacingCm: 800
weeks:
  plantOut: [-4, 2]
autumnWeeks: [0, 4]
problems: [birds, leaf-spot, bacterial-blight, scale-insects]
text:
  en:
    name: Mulberry
    synonyms: [Black mulberry]
    care: Prune only in deep winter, as cuts bleed heavily once the sap rises. The fruit ripens over several weeks, so spread a sheet and shake the boughs every few days.
    sowing: Large dormant cuttings root where they are set. Handle the fleshy roots gently and keep clear of paths, which the fruit stains.
    soil: Deep, warm loam with moisture below; established trees shrug off drought.
  es:
    name: Moral
    synonyms: [Morera negra, Mora de árbol, Morera]
    care: Poda solo en pleno invierno, porque los cortes sangran mucho al subir la savia. Las moras maduran durante semanas; tiende una lona y sacude las ramas cada pocos días.
    sowing: Las estacas gruesas arraigan en el sitio. Cuida sus raíces carnosas y planta lejos de aceras, que la fruta mancha.
    soil: Franco, hondo y cálido, con humedad abajo; de adulto resiste la sequía.
  fr:
    name: Mûrier noir
    synonyms: [Mûrier, Mûre d'arbre]
    care: Ne taillez qu'au cœur de l'hiver, les plaies coulant beaucoup à la montée de sève. Les mûres s'échelonnent sur des semaines ; étendez un drap et secouez les branches régulièrement.
    sowing: De grosses boutures s'enracinent en place. Ménagez les racines charnues et plantez loin des allées, que les fruits tachent.
    soil: Profond, chaud et frais en dessous ; l'arbre installé brave la sécheresse.
  de:
    name: Maulbeere
    synonyms: [Schwarze Maulbeere, Maulbeerbaum]
    care: Nur im tiefen Winter schneiden, da Wunden bei steigendem Saft stark bluten. Die Früchte reifen über Wochen, also ein Tuch auslegen und alle paar Tage die Äste schütteln.
    sowing: Dicke Setzstangen bewurzeln an Ort und Stelle. Die fleischigen Wurzeln schonen und wegen der Flecken Abstand zu Wegen halten.
    soil: Tiefer, warmer Lehm mit feuchtem Untergrund; alte Bäume trotzen der Dürre.
  pt:
    name: Amoreira
    synonyms: [Amora de árvore, Amoreira-negra]
    care: Pode só em pleno inverno, pois os cortes sangram muito quando a seiva sobe. As amoras amadurecem durante semanas; estenda um pano e sacuda os galhos a cada poucos dias.
    sowing: Estacas grossas enraízam no próprio local. Poupe as raízes carnudas e plante longe de calçadas, que a fruta mancha.
    soil: Franco, fundo e quente, com umidade embaixo; adulta, resiste bem à seca.
  it:
    name: Gelso
    synonyms: [Gelso nero, Moro, Mora di gelso]
    care: Pota solo in pieno inverno, perché i tagli colano molto quando sale la linfa. Le more maturano per settimane; stendi un telo e scuoti i rami ogni pochi giorni.
    sowing: Le grosse talee radicano sul posto. Maneggia con cura le radici carnose e pianta lontano dai vialetti, che i frutti macchiano.
    soil: Profondo, caldo e umido negli strati bassi; da adulto non teme la siccità.
  tr:
    name: Dut
    synonyms: [Karadut, Urmu dutu]
    care: Su yürüyünce kesikler çok aktığından yalnız kış ortasında budayın. Meyveler haftalara yayılarak olgunlaşır; altına çarşaf serip dalları birkaç günde bir silkeleyin.
    sowing: Kalın kış çelikleri yerinde köklenir. Etli kökleri zedelemeyin, meyvesi leke yaptığı için yollardan uzağa dikin.
    soil: Altı nemli, derin ve sıcak tın; yerleşmiş ağaç kuraklığa aldırmaz.
  ar:
    name: التوت
    synonyms: [توت شامي, توت أسود, فرصاد, تكي]
    care: قلّم في عز الشتاء فقط، فالجروح تنزف كثيرًا مع سريان العصارة. تنضج الثمار على مدى أسابيع، فافرش قماشًا وهزّ الأغصان كل بضعة أيام.
    sowing: تتجذر العقل الغليظة في مكانها. ارفق بجذوره اللحمية واغرسه بعيدًا عن الممرات لأن ثماره تصبغها.
    soil: طميية عميقة دافئة رطبة الباطن، والشجرة الراسخة لا تبالي بالجفاف.
