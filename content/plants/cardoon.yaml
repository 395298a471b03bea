botanical: Cynara cardunculus var. altilis
family: Asteraceae
group: vegetable
life: annual
part: leaf
sun: full
frost: halfHardy
waterEveryDays: 5
harvest:
  days: 150
  from: transplanting
soilPh: [6.2, 7.5]
spacingCm: 90
depthCm: 2
weeks:
  startIndoors: [-6, -4]
  plantOut: [1, 4]
problems: [aphids, slugs, powdery-mildew]
text:
  en:
    name: Cardoon
    synonyms: [Artichoke thistle]
    care: In autumn bundle the leaves and wrap them in cardboard for three weeks to blanch the ribs. Remove any flowers, as it seeds into pasture.
    sowing: Put three seeds in a pot and keep only the sturdiest.
    soil: A planting pit filled with rotted manure, to fuel its huge leaves.
  es:
    name: Cardo
    synonyms: [Cardo de huerta]
    care: En otoño ata las hojas y envuélvelas en cartón tres semanas para blanquear las pencas. Quita las flores, porque invade los pastos.
    sowing: Pon tres semillas por maceta y deja solo la más robusta.
    soil: Un hoyo lleno de estiércol hecho, que alimente sus hojas enormes.
  fr:
    name: Cardon
    synonyms: []
    care: En automne, liez les feuilles et entourez-les de carton trois semaines pour blanchir les côtes. Ôtez les fleurs, car il se ressème dans les prés.
    sowing: Mettez trois graines par godet et ne gardez que la plus robuste.
    soil: Une fosse garnie de fumier décomposé, pour nourrir son immense feuillage.
  de:
    name: Kardone
    synonyms: [Cardy, Gemüseartischocke]
    care: Im Herbst die Blätter bündeln und drei Wochen in Pappe wickeln, um die Rippen zu bleichen. Blüten entfernen, sonst sät sie sich in Weiden aus.
    sowing: Drei Samen je Topf legen und nur den kräftigsten Sämling behalten.
    soil: Ein Pflanzloch voll verrottetem Mist für die riesigen Blätter.
  pt:
    name: Cardo
    synonyms: [Cardo-hortense]
    care: No outono, amarre as folhas e envolva-as em papelão por três semanas para branquear os talos. Tire as flores, pois ele invade os pastos.
    sowing: Ponha três sementes por vaso e deixe só a mais robusta.
    soil: Uma cova cheia de esterco curtido, para sustentar as folhas enormes.
  it:
    name: Cardo
    synonyms: [Gobbo, Cardone]
    care: In autunno lega le foglie e avvolgile nel cartone per tre settimane per imbianchire le coste. Togli i fiori, perché si dissemina nei pascoli.
    sowing: Metti tre semi per vasetto e tieni solo il più robusto.
    soil: Una buca piena di letame maturo, per nutrire le foglie enormi.
  tr:
    name: Yaprak enginarı
    synonyms: [Kardon, Yabani enginar]
    care: Güzün yaprakları bağlayıp üç hafta kartonla sararak sapları ağartın. Meraya tohum saçtığı için çiçeklerini alın.
    sowing: Her saksıya üç tohum koyun ve yalnızca en gürbüzünü bırakın.
    soil: Dev yapraklarını besleyecek, yanmış gübreyle dolu bir dikim çukuru.
  ar:
    name: خرشف
    synonyms: [كردون, خرشوف الأضلاع]
    care: تُحزم الأوراق في الخريف وتُلف بالكرتون ثلاثة أسابيع لتبييض أضلاعها. وتُزال الأزهار لأنه ينتشر في المراعي.
    sowing: توضع ثلاث بذور في الأصيص ويُبقى على أقواها.
    soil: جورة مملوءة بسماد بلدي متحلل تغذي أوراقه الضخمة.
