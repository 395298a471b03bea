botanical: Lavandula angustifolia
family: Lamiaceae
group: herb
life: perennial
part: flower
sun: full
frost: hardy
waterEveryDays: 14
soilPh: [6.5, 7.5]
spacingCm: 45
depthCm: 0.2
weeks:
  startIndoors: [-12, -10]
  plantOut: [1, 6]
problems: [root-rot, grey-mould, leaf-beetles]
text:
  en:
    name: Lavender
    synonyms: [English lavender, True lavender]
    care: Cut stems for drying as the first florets open. Trim the whole bush after flowering, always leaving some green below the cut, because bare old wood rarely shoots again.
    sowing: Summer cuttings come true to type. Seed is slow and needs a few weeks of damp chilling, then light.
    soil: Poor, stony and limy; on clay, plant along a raised ridge.
  es:
    name: Lavanda
    synonyms: [Espliego, Alhucema]
    care: Corta las espigas para secar cuando abran las primeras flores. Recorta toda la mata tras la floración dejando siempre algo de verde, porque la madera vieja rara vez rebrota.
    sowing: Los esquejes de verano conservan la variedad. La semilla es lenta y pide unas semanas de frío húmedo, y luego luz.
    soil: Pobre, pedregoso y calizo; en arcilla, planta sobre un caballón.
  fr:
    name: Lavande
    synonyms: [Lavande vraie, Lavande fine]
    care: Coupez les épis à sécher dès les premières fleurs ouvertes. Taillez toute la touffe après floraison en gardant toujours du vert, car le vieux bois nu repart rarement.
    sowing: Les boutures d'été restent fidèles à la variété. La graine, lente, demande quelques semaines de froid humide, puis de la lumière.
    soil: Pauvre, caillouteux et calcaire ; en terre argileuse, plantez sur butte.
  de:
    name: Lavendel
    synonyms: [Echter Lavendel]
    care: Zum Trocknen schneiden, sobald sich die ersten Blüten öffnen. Nach der Blüte den ganzen Busch stutzen und stets Grün stehen lassen, denn kahles altes Holz treibt selten aus.
    sowing: Sommerstecklinge bleiben sortenecht. Die Saat keimt langsam und braucht einige Wochen feuchte Kälte, danach Licht.
    soil: Mager, steinig und kalkhaltig; auf Ton auf einen Damm pflanzen.
  pt:
    name: Lavanda
    synonyms: [Alfazema]
    care: Corte as espigas para secar quando abrirem as primeiras flores. Apare a moita toda após a florada, deixando sempre algum verde, pois a madeira velha raramente rebrota.
    sowing: Estacas de verão mantêm a variedade. A semente é lenta e pede algumas semanas de frio úmido, depois luz.
    soil: Pobre, pedregoso e calcário; em argila, plante sobre um camalhão.
  it:
    name: Lavanda
    synonyms: [Lavanda vera, Spigo]
    care: Tagliare le spighe da essiccare all'apertura dei primi fiori. Spuntare tutto il cespuglio dopo la fioritura lasciando sempre del verde, perché il legno vecchio ricaccia di rado.
    sowing: Le talee estive mantengono la varietà. Il seme è lento e vuole qualche settimana di freddo umido, poi luce.
    soil: Povero, sassoso e calcareo; su argilla piantare su una baulatura.
  tr:
    name: Lavanta
    synonyms: [Tıbbi lavanta, İngiliz lavantası]
    care: Kurutmalık başakları ilk çiçekler açarken kesin. Çiçekten sonra bütün çalıyı, altta hep biraz yeşil bırakarak budayın; çıplak yaşlı odun nadiren sürer.
    sowing: Yaz çelikleri çeşidin özelliğini korur. Tohum yavaştır; birkaç hafta nemli soğuk, ardından ışık ister.
    soil: Fakir, taşlı ve kireçli toprak sever; killi yerde sırta dikin.
  ar:
    name: خزامى
    synonyms: [لافندر, خزامة, ضرم]
    care: اقطع السنابل للتجفيف عند تفتح أولى الزهيرات. قلّم الشجيرة كلها بعد الإزهار مع ترك بعض الخضرة، فالخشب القديم العاري قلما ينبت من جديد.
    sowing: عقل الصيف تحفظ صفات الصنف. البذور بطيئة وتحتاج أسابيع من البرد الرطب ثم الضوء.
    soil: فقيرة حجرية كلسية، وفي الأرض الطينية ازرعها على مصاطب مرتفعة.
