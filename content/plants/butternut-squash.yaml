botanical: Cucurbita moschata
family: Cucurbitaceae
group: vegetable
life: annual
part: fruit
sun: full
frost: tender
waterEveryDays: 4
harvest:
  days: 110
  from: sowing
soilPh: [6.0, 7.0]
spacingCm: 90
depthCm: 2.5
weeks:
  startIndoors: [-4, -2]
  plantOut: [2, 4]
  sow: [2, 5]
problems: [powdery-mildew, downy-mildew, mosaic-virus, leaf-beetles]
text:
  en:
    name: Butternut squash
    synonyms: [Butternut pumpkin]
    care: Remove fruit that sets late so the rest can turn an even tan, with no green streaks. Cure for a fortnight somewhere warm and dry; the flesh sweetens further in store.
    sowing: It needs a longer, hotter season than most squashes, so start it in pots wherever summers are cool.
    soil: Fertile, quick-warming loam, under a dark mulch in cool districts.
  es:
    name: Calabaza cacahuete
    synonyms: [Calabaza violín, Zapallo anco, Butternut]
    care: Quita los frutos tardíos para que los demás tomen un color canela parejo, sin vetas verdes. Cúralos dos semanas en un sitio cálido y seco; la pulpa se endulza al guardarla.
    sowing: Necesita más calor y más tiempo que otras calabazas, así que adelántala en maceta donde el verano sea fresco.
    soil: Franco, fértil y que caliente pronto, con acolchado oscuro en zonas frías.
  fr:
    name: Courge butternut
    synonyms: [Doubeurre, Courge musquée]
    care: Ôtez les fruits noués tard pour que les autres prennent un beige uni, sans stries vertes. Laissez-les ressuyer quinze jours au chaud et au sec; la chair se sucre en réserve.
    sowing: Plus frileuse et plus tardive que les autres courges, elle se démarre en godet là où l'été est frais.
    soil: Terre franche et fertile, vite réchauffée, sous paillage sombre en climat frais.
  de:
    name: Butternut-Kürbis
    synonyms: [Birnenkürbis, Moschuskürbis, Butternusskürbis]
    care: Späte Ansätze entfernen, damit die übrigen Früchte gleichmäßig beige und ohne grüne Streifen ausreifen. Zwei Wochen warm und trocken nachreifen lassen; im Lager wird das Fleisch noch süßer.
    sowing: Er braucht mehr Wärme und Zeit als andere Kürbisse, daher in kühlen Lagen im Topf vorziehen.
    soil: Fruchtbarer Lehm, der sich rasch erwärmt, in rauen Lagen unter dunklem Mulch.
  pt:
    name: Abóbora-manteiga
    synonyms: [Abóbora butternut, Abóbora-cheirosa]
    care: Tire os frutos tardios para que os outros fiquem de um bege uniforme, sem riscas verdes. Cure por duas semanas em lugar quente e seco; a polpa adoça ainda mais guardada.
    sowing: Pede mais calor e mais tempo que outras abóboras, por isso comece em vasos onde o verão é fresco.
    soil: Franco, fértil e que aqueça cedo, com cobertura escura nas regiões frias.
  it:
    name: Zucca butternut
    synonyms: [Zucca violina, Zucca moscata]
    care: Elimina i frutti tardivi perché gli altri prendano un color nocciola uniforme, senza strie verdi. Falli asciugare due settimane al caldo; la polpa si addolcisce ancora in dispensa.
    sowing: Vuole una stagione più lunga e calda delle altre zucche, quindi avviala in vaso dove l'estate è fresca.
    soil: Di medio impasto, fertile e pronto a scaldarsi, con pacciamatura scura nei climi freschi.
  tr:
    name: Butternut kabağı
    synonyms: [Armut kabağı, Misk kabağı, Bal kabağı]
    care: Geç tutan meyveleri koparın ki kalanlar yeşil çizgisiz, düz ten rengine dönsün. İki hafta sıcak ve kuru yerde dinlendirin; eti depoda daha da tatlanır.
    sowing: Öteki kabaklardan daha uzun ve sıcak mevsim ister; yazı serin yerlerde saksıda başlatın.
    soil: Çabuk ısınan verimli tınlı toprak; serin yörelerde koyu renkli malçla örtün.
  ar:
    name: قرع الجوز
    synonyms: [قرع مسكي, قرع بترنت]
    care: أزل الثمار المتأخرة ليكتسب الباقي لونًا رمليًا متجانسًا بلا خطوط خضراء. اتركها أسبوعين في مكان دافئ جاف، ويزداد لبها حلاوة مع التخزين.
    sowing: يحتاج موسمًا أطول وأحرّ من سائر القرع، فابدأه في أصص حيث يكون الصيف باردًا.
    soil: تربة طميية خصبة تدفأ سريعًا، مع غطاء داكن في المناطق الباردة.
