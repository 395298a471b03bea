botanical: Ribes rubrum
family: Grossulariaceae
group: fruit
life: perennial
part: fruit
sun: partial
frost: hardy
waterEveryDays: 7
soilPh: [6.2, 7.2]
spacingCm: 150
weeks:
  plantOut: [-8, -2]
autumnWeeks: [-2, 6]
problems: [birds, aphids, sawflies, leaf-spot]
text:
  en:
    name: Redcurrant
    synonyms: [Red currant, White currant]
    care: It fruits on spurs of older wood, so keep about eight main branches and shorten their side shoots each winter. Net early and pick whole strings rather than single berries.
    sowing: Root hardwood cuttings in autumn with the lower buds rubbed off, then plant while leafless as bushes or cordons.
    soil: Cool, firm loam with ample potash; scorched leaf edges show a shortage.
  es:
    name: Grosellero rojo
    synonyms: [Grosella roja, Corinto]
    care: Produce en madera vieja, así que conserva unas ocho ramas y acorta sus laterales cada invierno. Pon la red pronto y cosecha racimos enteros, no granos sueltos.
    sowing: Enraíza estacas en otoño, quitando las yemas bajas, y planta sin hojas para formar matas o cordones.
    soil: Franco, fresco y con potasio; los bordes quemados de las hojas delatan su falta.
  fr:
    name: Groseillier rouge
    synonyms: [Groseille, Groseillier à grappes, Gadelle]
    care: Il fructifie sur le vieux bois ; gardez environ huit charpentières et raccourcissez leurs rameaux chaque hiver. Posez tôt le filet et cueillez les grappes entières plutôt que les grains.
    sowing: Bouturez en automne en ôtant les yeux du bas, puis plantez hors feuilles, en buisson ou en cordon.
    soil: Frais et pourvu en potasse ; des feuilles aux bords grillés signalent un manque.
  de:
    name: Rote Johannisbeere
    synonyms: [Ribisel, Träuble, Weiße Johannisbeere]
    care: Sie trägt am mehrjährigen Holz, daher etwa acht Leitäste behalten und deren Seitentriebe jeden Winter einkürzen. Früh ein Netz spannen und ganze Rispen statt einzelner Beeren pflücken.
    sowing: Im Herbst Steckhölzer ohne die unteren Knospen stecken und später unbelaubt als Busch oder Spindel pflanzen.
    soil: Kühler Lehm mit genug Kali; braune Blattränder zeigen einen Mangel an.
  pt:
    name: Groselheira-vermelha
    synonyms: [Groselha, Groselha-vermelha]
    care: Produz em madeira velha, por isso mantenha uns oito ramos e encurte os laterais a cada inverno. Ponha a rede cedo e colha cachos inteiros, não bagas soltas.
    sowing: Enraíze estacas no outono, tirando as gemas de baixo, e plante sem folhas, em moita ou cordão.
    soil: Franco, fresco e com potássio; bordas queimadas nas folhas indicam falta dele.
  it:
    name: Ribes rosso
    synonyms: [Ribes, Ribes bianco]
    care: Produce sul legno vecchio, quindi tieni circa otto branche e accorciane i laterali ogni inverno. Metti presto la rete e raccogli i grappoli interi anziché le singole bacche.
    sowing: Fai radicare talee in autunno, togliendo le gemme basse, e pianta senza foglie, a cespuglio o a cordone.
    soil: Fresco e ricco di potassio; i margini fogliari bruciati ne rivelano la carenza.
  tr:
    name: Kırmızı frenk üzümü
    synonyms: [Frenk üzümü]
    care: Yaşlı dallarda meyve verir; sekiz kadar ana dal bırakıp yan sürgünlerini her kış kısaltın. Ağı erken örtün ve tane tane değil salkımıyla toplayın.
    sowing: Sonbaharda alt gözleri silinmiş çelikleri köklendirin, sonra yapraksızken çalı veya kordon olarak dikin.
    soil: Potasyumu bol, serin tın; yaprak kenarlarının yanması eksikliğini gösterir.
  ar:
    name: الكشمش الأحمر
    synonyms: [ريباس أحمر]
    care: يثمر على دوابر الخشب القديم، فأبقِ نحو ثمانية أفرع وقصّر جوانبها كل شتاء. غطّه بالشبك مبكرًا واقطف العناقيد كاملة لا حبةً حبة.
    sowing: جذّر عقلًا خشبية خريفًا بعد إزالة براعمها السفلى، ثم اغرسها بلا أوراق شجيراتٍ أو على أسلاك.
    soil: طميية باردة وافرة البوتاس، واحتراق حواف الأوراق دليل نقصه.
