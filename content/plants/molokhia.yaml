botanical: Corchorus olitorius
family: Malvaceae
group: vegetable
life: annual
part: leaf
sun: full
frost: tender
waterEveryDays: 3
harvest:
  days: 55
  from: sowing
soilPh: [6, 7.5]
spacingCm: 15
depthCm: 0.5
weeks:
  sow: [3, 12]
problems: [spider-mites, armyworms, root-knot-nematodes, damping-off]
text:
  en:
    name: Molokhia
    synonyms: [Jute mallow, Egyptian spinach]
    care: It races away in real heat and sulks without it. Cut the tops at knee height and water well, and it branches for several more pickings.
    sowing: Scald the hard seed briefly in hot water and wait for warm nights.
    soil: Silty, manured ground that can be irrigated often.
    toxic: The seeds and ripe pods hold heart poisons that can kill cattle, pigs and horses.
  es:
    name: Molojía
    synonyms: [Yute, Mulujía]
    care: Se dispara con calor de verdad y se estanca sin él. Corta las puntas a la altura de la rodilla y riega bien, y ramificará para varias cosechas.
    sowing: Escalda un momento la semilla dura y espera a las noches cálidas.
    soil: Limoso y estercolado, con riego frecuente.
    toxic: Semillas y cápsulas maduras contienen tóxicos cardíacos que pueden matar a vacas, cerdos y caballos.
  fr:
    name: Corète potagère
    synonyms: [Mloukhiya, Mouloukhia]
    care: Elle file par vraie chaleur et boude sans elle. Coupez les têtes à hauteur de genou et arrosez bien, elle se ramifie pour plusieurs cueillettes.
    sowing: Ébouillantez brièvement la graine dure et attendez les nuits chaudes.
    soil: Limoneux et fumé, facile à irriguer souvent.
    toxic: Graines et capsules mûres renferment des poisons cardiaques mortels pour bovins, porcs et chevaux.
  de:
    name: Muskraut
    synonyms: [Molokhia, Langkapselige Jute]
    care: Bei echter Hitze schießt es davon, ohne sie kümmert es. Die Spitzen in Kniehöhe schneiden und gut wässern, dann verzweigt es sich für weitere Ernten.
    sowing: Die harten Samen kurz heiß überbrühen und warme Nächte abwarten.
    soil: Schluffig, mit Mist gedüngt und oft zu bewässern.
    toxic: Samen und reife Kapseln enthalten Herzgifte, die Rinder, Schweine und Pferde töten können.
  pt:
    name: Molokhia
    synonyms: [Juta, Caruru-da-bahia]
    care: Dispara no calor forte e empaca sem ele. Corte as pontas na altura do joelho e regue bem, e ela ramifica para várias colheitas.
    sowing: Escalde rapidamente a semente dura e espere as noites quentes.
    soil: Siltoso e estercado, com irrigação frequente.
    toxic: Sementes e cápsulas maduras têm venenos cardíacos que podem matar bovinos, porcos e cavalos.
  it:
    name: Molokhia
    synonyms: [Corcoro, Iuta]
    care: Col vero caldo corre, senza caldo resta ferma. Taglia le cime all'altezza del ginocchio e irriga bene, e ramificherà per altri raccolti.
    sowing: Scotta brevemente il seme duro e aspetta le notti calde.
    soil: Limoso e letamato, da irrigare spesso.
    toxic: Semi e capsule mature contengono veleni cardiaci che possono uccidere bovini, maiali e cavalli.
  tr:
    name: Molehiya
    synonyms: [Mülhiye, Jüt]
    care: Gerçek sıcakta hızla büyür, serinde yerinde sayar. Tepeleri diz boyundan kesip bol sulayın; dallanır ve birkaç kez daha toplanır.
    sowing: Sert tohumu kısa süre sıcak suyla haşlayın ve ılık geceleri bekleyin.
    soil: Sık sulanabilen, gübreli, milli toprak.
    toxic: Tohum ve olgun kapsüllerindeki kalp zehirleri sığır, domuz ve atları öldürebilir.
  ar:
    name: ملوخية
    synonyms: [ملوخيا]
    care: تنطلق في الحر الشديد وتتوقف بدونه. تُحش القمم عند ارتفاع الركبة وتُروى جيدًا فتتفرع لعدة حشات أخرى.
    sowing: تُغمر البذور الصلبة لحظات في ماء ساخن، ويُنتظر دفء الليالي.
    soil: أرض طميية مسمدة بالسماد البلدي يسهل ريها كثيرًا.
    toxic: في البذور والقرون الناضجة سموم قلبية قد تقتل الأبقار والخنازير والخيول.
