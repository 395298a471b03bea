botanical: Beta vulgaris subsp. cicla
family: Amaranthaceae
group: vegetable
life: biennial
part: leaf
sun: full
frost: halfHardy
waterEveryDays: 4
harvest:
  days: 60
  from: sowing
soilPh: [6, 7.5]
spacingCm: 30
depthCm: 2
weeks:
  sow: [-2, 12]
problems: [leaf-miners, leaf-spot, slugs, downy-mildew]
text:
  en:
    name: Chard
    synonyms: [Swiss chard, Silverbeet, Leaf beet]
    care: Twist stalks off at the base rather than cutting, which leaves stubs to rot. One sowing crops through heat and on into the next spring.
    sowing: Each corky seed is a cluster, so thin to the strongest seedling.
    soil: Any well-composted ground; it even puts up with some salt.
    toxic: Heaps of wilted leaves can give ruminants oxalate or nitrate poisoning.
  es:
    name: Acelga
    synonyms: [Penca]
    care: Arranca las pencas girándolas por la base, pues el corte deja muñones que se pudren. Una siembra produce con calor y hasta la primavera siguiente.
    sowing: "Cada semilla es un glomérulo: aclara dejando la planta más fuerte."
    soil: Cualquiera con compost; tolera incluso algo de sal.
    toxic: Las hojas marchitas en montón pueden intoxicar a los rumiantes por oxalatos o nitratos.
  fr:
    name: Blette
    synonyms: [Bette, Poirée]
    care: Détachez les cardes en les tournant à la base, car les chicots coupés pourrissent. Un seul semis produit malgré la chaleur et jusqu'au printemps suivant.
    sowing: "Chaque graine est un glomérule : ne gardez que le plant le plus fort."
    soil: Toute terre bien amendée ; elle supporte même un peu de sel.
    toxic: Des tas de feuilles fanées peuvent intoxiquer les ruminants par oxalates ou nitrates.
  de:
    name: Mangold
    synonyms: [Krautstiel]
    care: Die Stiele am Grund abdrehen, denn Schnittstummel faulen. Eine Aussaat trägt durch die Hitze bis ins nächste Frühjahr.
    sowing: Jedes Korn ist ein Knäuel, deshalb auf den stärksten Sämling vereinzeln.
    soil: Jeder gut mit Kompost versorgte Boden; sogar etwas Salz wird vertragen.
    toxic: Haufen welker Blätter können Wiederkäuer mit Oxalat oder Nitrat vergiften.
  pt:
    name: Acelga
    synonyms: [Acelga-de-talo]
    care: Torça os talos pela base em vez de cortar, pois os tocos apodrecem. Uma semeadura produz no calor e até a primavera seguinte.
    sowing: "Cada semente é um glomérulo: desbaste deixando a muda mais forte."
    soil: Qualquer um com composto; tolera até um pouco de sal.
    toxic: Montes de folhas murchas podem intoxicar ruminantes por oxalato ou nitrato.
  it:
    name: Bietola
    synonyms: [Bieta, Coste, Erbette]
    care: Stacca le coste torcendole alla base, perché i monconi tagliati marciscono. Una semina produce col caldo e fino alla primavera dopo.
    sowing: "Ogni seme è un glomerulo: dirada lasciando la piantina più forte."
    soil: Qualsiasi terra ben ammendata; tollera perfino un po' di sale.
    toxic: Mucchi di foglie appassite possono intossicare i ruminanti con ossalati o nitrati.
  tr:
    name: Pazı
    synonyms: [Pezik]
    care: Sapları dipten burarak koparın; kesilince kalan uçlar çürür. Tek ekim sıcakta da ürün verir ve ertesi bahara dek sürer.
    sowing: Her tohum bir kümedir; en güçlü fideyi bırakıp seyreltin.
    soil: Kompostlu her toprak olur; biraz tuza bile katlanır.
    toxic: Yığılmış solgun yapraklar geviş getirenlerde oksalat ya da nitrat zehirlenmesi yapabilir.
  ar:
    name: سلق
    synonyms: [سلك]
    care: تُنزع الأعناق بليّها من القاعدة، فالقص يترك أعقابًا تتعفن. وزراعة واحدة تُنتج في الحر وحتى الربيع التالي.
    sowing: كل بذرة عنقود من البذور، فيُخف على أقوى بادرة.
    soil: أي أرض مسمدة عضويًا، ويتحمل حتى بعض الملوحة.
    toxic: أكوام أوراقه الذابلة قد تسمم المجترات بالأوكسالات أو النترات.
