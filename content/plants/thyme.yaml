botanical: Thymus vulgaris
family: Lamiaceae
group: herb
life: perennial
part: leaf
sun: full
frost: hardy
waterEveryDays: 10
harvest:
  days: 90
  from: transplanting
soilPh: [6.3, 8]
spacingCm: 25
depthCm: 0.2
weeks:
  startIndoors: [-10, -8]
  plantOut: [0, 8]
problems: [root-rot, grey-mould, spider-mites]
text:
  en:
    name: Thyme
    synonyms: [Common thyme]
    care: Clip it lightly after the bees have finished, to keep the cushion dense. Winter wet kills far more plants than cold does.
    sowing: Peg a low branch to the ground and it roots into a new plant by autumn.
    soil: Gritty and poor, with gravel rather than bark as a mulch.
  es:
    name: Tomillo
    synonyms: []
    care: Recórtalo un poco cuando acaben las abejas para que la mata siga tupida. La humedad invernal mata muchos más que el frío.
    sowing: Sujeta una rama baja contra el suelo y en otoño será una planta nueva.
    soil: Cascajoso y pobre, acolchado con grava y no con corteza.
  fr:
    name: Thym
    synonyms: [Farigoule]
    care: Taillez-le légèrement une fois les abeilles passées pour garder un coussin dense. L'humidité de l'hiver en tue bien plus que le froid.
    sowing: Plaquez une branche basse au sol, elle donne un nouveau pied à l'automne.
    soil: Graveleux et pauvre, paillé de gravier plutôt que d'écorce.
  de:
    name: Thymian
    synonyms: [Kuttelkraut]
    care: Nach der Bienenweide leicht stutzen, damit das Polster dicht bleibt. Winternässe tötet weit mehr Pflanzen als Kälte.
    sowing: Einen tiefen Zweig am Boden feststecken, bis zum Herbst ist er bewurzelt.
    soil: Kiesig und karg, mit Splitt statt Rinde gemulcht.
  pt:
    name: Tomilho
    synonyms: []
    care: Apare de leve depois que as abelhas terminarem, para a moita ficar densa. A umidade do inverno mata muito mais que o frio.
    sowing: Prenda um ramo baixo ao chão e até o outono será uma planta nova.
    soil: Cascalhento e pobre, coberto com pedrisco em vez de casca.
  it:
    name: Timo
    synonyms: []
    care: Spuntalo appena le api hanno finito, per tenere fitto il cuscino. L'umidità invernale ne uccide molti più del freddo.
    sowing: Fissa a terra un ramo basso ed entro l'autunno sarà una pianta nuova.
    soil: Ghiaioso e povero, pacciamato con pietrisco anziché corteccia.
  tr:
    name: Kekik
    synonyms: [Bahçe kekiği]
    care: Öbek sık kalsın diye arılar işini bitirince hafifçe kırpın. Kış ıslaklığı soğuktan çok daha fazla bitki öldürür.
    sowing: Alçak bir dalı toprağa tutturun; güze kadar köklenip yeni bitki olur.
    soil: Çakıllı ve fakir toprak; malç olarak kabuk değil mıcır kullanın.
  ar:
    name: زعتر
    synonyms: [صعتر, زعيترة]
    care: يُقص قصًا خفيفًا بعد أن يفرغ النحل منه ليبقى كثيفًا. وبلل الشتاء يقتل منه أكثر بكثير مما يقتل البرد.
    sowing: يُثبت فرع منخفض على الأرض فيصير نباتًا جديدًا بحلول الخريف.
    soil: تربة حصوية فقيرة تُغطى بالحصى لا باللحاء.
