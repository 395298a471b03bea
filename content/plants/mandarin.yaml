botanical: Citrus reticulata
family: Rutaceae
group: fruit
life: perennial
part: fruit
sun: full
frost: halfHardy
waterEveryDays: 7
soilPh: [6.0, 6.8]
spacingCm: 400
weeks:
  plantOut: [2, 10]
problems: [fruit-flies, scale-insects, leaf-miners, citrus-greening, spider-mites]
text:
  en:
    name: Mandarin
    synonyms: [Tangerine, Satsuma, Clementine]
    care: Thin a glut early, or next year's crop will be light. Snip the fruit off rather than pulling, which tears the loose peel, and do not leave it hanging to go puffy.
    sowing: Plant budded trees in spring; satsumas on trifoliate roots stand most cold. Keep clementines away from pollinators for seedless fruit.
    soil: Light, slightly acid loam, mulched over the shallow feeding roots.
  es:
    name: Mandarino
    synonyms: [Mandarina, Clementina, Satsuma]
    care: Aclara pronto los años de mucha carga o el siguiente dará poco. Corta con tijera, porque al tirar se rasga la piel, y no dejes que la fruta se bufe en el árbol.
    sowing: Planta en primavera; la satsuma sobre naranjo trifoliado es la que más frío resiste. Aísla las clementinas para evitar semillas.
    soil: Franco ligero y algo ácido, con acolchado sobre las raíces superficiales.
  fr:
    name: Mandarinier
    synonyms: [Mandarine, Clémentine, Satsuma]
    care: Éclaircissez tôt les années chargées, sinon la suivante sera maigre. Cueillez au sécateur, car tirer déchire la peau, et ne laissez pas les fruits se boursoufler sur l'arbre.
    sowing: Plantez au printemps ; le satsuma sur poncirus résiste le mieux au froid. Isolez les clémentiniers pour éviter les pépins.
    soil: Léger, un peu acide, paillé au-dessus des fines racines de surface.
  de:
    name: Mandarine
    synonyms: [Clementine, Satsuma, Tangerine]
    care: Übervollen Behang früh ausdünnen, sonst fällt die nächste Ernte mager aus. Abschneiden statt ziehen, weil die lose Schale reißt, und nicht hängen lassen, bis die Früchte strohig werden.
    sowing: Im Frühjahr pflanzen; Satsumas auf Poncirus vertragen die meiste Kälte. Clementinen bleiben ohne Fremdpollen kernlos.
    soil: Leichter, schwach saurer Lehm mit Mulch über den flachen Feinwurzeln.
  pt:
    name: Tangerineira
    synonyms: [Tangerina, Mexerica, Bergamota, Poncã, Clementina]
    care: Raleie cedo nos anos de muita carga, ou a safra seguinte será fraca. Colha com tesoura, pois puxar rasga a casca, e não deixe a fruta ficar fofa no pé.
    sowing: Plante na primavera; a satsuma sobre trifoliata é a que mais aguenta frio. Isole as clementinas para evitar sementes.
    soil: Franco leve e um pouco ácido, com cobertura morta sobre as raízes superficiais.
  it:
    name: Mandarino
    synonyms: [Clementina, Satsuma]
    care: Dirada presto nelle annate di carica, o la successiva sarà scarsa. Raccogli con le forbici, perché tirando si strappa la buccia, e non lasciare che i frutti si svuotino sulla pianta.
    sowing: Pianta in primavera; il satsuma su trifogliato regge meglio il freddo. Isola le clementine per averle senza semi.
    soil: Leggero e subacido, pacciamato sopra le radichette di superficie.
  tr:
    name: Mandalina
    synonyms: [Mandarin, Satsuma, Klemantin]
    care: Var yılında erken seyreltin, yoksa ertesi yıl ürün az olur. Çekince kabuğu yırtıldığından makasla kesin ve meyveyi dalında koflaşana kadar bekletmeyin.
    sowing: İlkbaharda dikin; soğuğa en dayanıklısı üç yapraklıya aşılı satsumadır. Çekirdeksiz meyve için klemantini tozlayıcılardan uzak tutun.
    soil: Hafif, az asitli tın; yüzeydeki saçak köklerin üstünü malçlayın.
  ar:
    name: اليوسفي
    synonyms: [مندرين, يوسف أفندي, كلمنتينا, لالنكي]
    care: خفّ الحمل الغزير مبكرًا وإلا قلّ محصول العام التالي. اقطف بالمقص لأن الشد يمزق القشرة، ولا تترك الثمار على الشجرة حتى تنتفخ وتجف.
    sowing: اغرس ربيعًا، وأكثره تحملًا للبرد الساتسوما على الأصل الثلاثي الأوراق. اعزل الكلمنتين عن الملقِّحات لثمار بلا بذور.
    soil: طميية خفيفة قليلة الحموضة، مع غطاء عضوي فوق الجذور السطحية.
