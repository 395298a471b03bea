botanical: Phoenix dactylifera
family: Arecaceae
group: fruit
life: perennial
part: fruit
sun: full
frost: halfHardy
waterEveryDays: 7
soilPh: [6.5, 8.0]
spacingCm: 800
weeks:
  plantOut: [4, 14]
autumnWeeks: [-12, -6]
problems: [red-palm-weevil, scale-insects, spider-mites, fusarium-wilt, birds]
text:
  en:
    name: Date palm
    synonyms: [Date]
    care: Pollinate by tying male strands into each female spathe as it opens, then thin, support and bag the bunches. It wants water at the roots and fierce, rainless heat while the dates ripen.
    sowing: Plant a rooted offshoot from a good female, heart above the waterline, and wrap its fronds. Seedlings are half male.
    soil: Deep sand or loam; it bears more salt than almost any other fruit.
  es:
    name: Palmera datilera
    synonyms: [Datilera, Dátil]
    care: Poliniza atando espigas macho en cada espata hembra recién abierta, y luego aclara, sujeta y embolsa los racimos. Quiere agua en las raíces y calor fuerte, sin lluvia, al madurar.
    sowing: Planta un hijuelo enraizado de buena hembra, con el cogollo sobre el nivel del riego y las palmas envueltas.
    soil: Arenoso o franco y hondo; aguanta más sal que casi cualquier frutal.
  fr:
    name: Palmier dattier
    synonyms: [Dattier, Datte]
    care: Pollinisez en liant des épillets mâles dans chaque spathe femelle ouverte, puis éclaircissez, soutenez et ensachez les régimes. Il veut les pieds dans l'eau et la tête au feu.
    sowing: Plantez un rejet enraciné d'un bon pied femelle, le cœur au-dessus de l'eau d'irrigation et les palmes enveloppées.
    soil: Sable ou limon profond ; il endure plus de sel que presque tout fruitier.
  de:
    name: Dattelpalme
    synonyms: [Dattel]
    care: Männliche Blütenrispen in jeden frisch geöffneten weiblichen Blütenstand binden, später die Büschel ausdünnen, stützen und einhüllen. Zur Reife braucht sie Wasser an den Wurzeln und regenlose Hitze.
    sowing: Einen bewurzelten Ableger einer guten weiblichen Palme setzen, das Herz über dem Gießwasser, und die Wedel einwickeln.
    soil: Tiefer Sand oder Lehm; sie erträgt mehr Salz als fast jedes andere Obst.
  pt:
    name: Tamareira
    synonyms: [Tâmara]
    care: Polinize amarrando espigas masculinas em cada espata feminina recém-aberta, depois raleie, apoie e ensaque os cachos. Quer água nas raízes e calor forte, sem chuva, na maturação.
    sowing: Plante um rebento enraizado de boa fêmea, com o miolo acima da água de rega e as folhas embrulhadas.
    soil: Arenoso ou franco e fundo; suporta mais sal que quase qualquer frutífera.
  it:
    name: Palma da datteri
    synonyms: [Dattero]
    care: Impollina legando spighette maschili in ogni spata femminile appena aperta, poi dirada, sostieni e insacca i caschi. Vuole acqua alle radici e gran caldo senza pioggia durante la maturazione.
    sowing: Pianta un pollone radicato di una buona femmina, col cuore sopra il livello dell'acqua e le foglie avvolte.
    soil: Sabbioso o franco e profondo; regge il sale più di quasi ogni fruttifero.
  tr:
    name: Hurma
    synonyms: [Hurma palmiyesi, Arap hurması]
    care: Açılan her dişi salkıma erkek çiçek dalcıkları bağlayarak tozlayın; sonra salkımları seyreltin, destekleyin ve torbalayın. Olgunlaşırken kökünde su, tepesinde yağmursuz kızgın sıcak ister.
    sowing: İyi bir dişiden alınan köklü dip sürgününü, göbeği sulama suyunun üstünde kalacak şekilde dikip yapraklarını sarın.
    soil: Derin kum veya tın; tuza hemen her meyveden daha iyi dayanır.
  ar:
    name: نخيل التمر
    synonyms: [نخلة, بلح, رطب, تمر]
    care: لقّح بربط شماريخ الفحل في كل طلعة مؤنثة عند انشقاقها، ثم خفّ العذوق وقوّسها وكمّمها. تريد النخلة ماءً عند جذورها وحرًّا شديدًا بلا مطر وقت النضج.
    sowing: اغرس فسيلة مجذّرة من أم جيدة وقلبها فوق مستوى ماء الري، ولُفّ سعفها. نصف نخل النوى ذكور.
    soil: رملية أو طميية عميقة، وتتحمل الملوحة أكثر من معظم أشجار الفاكهة.
