botanical: Petroselinum crispum
family: Apiaceae
group: herb
life: biennial
part: leaf
sun: partial
frost: hardy
waterEveryDays: 3
harvest:
  days: 75
  from: sowing
soilPh: [6, 7.2]
spacingCm: 15
depthCm: 0.5
weeks:
  sow: [-4, 14]
problems: [carrot-fly, leaf-spot, aphids, root-rot]
text:
  en:
    name: Parsley
    synonyms: [Flat-leaf parsley, Curly parsley]
    care: Take outer stalks at ground level and leave the heart. It flowers and coarsens in its second spring, so start afresh each year.
    sowing: Germination can take a month; soak the seed overnight and never let the row dry.
    soil: Deep and moist, in a new spot each time, for it sickens after itself.
  es:
    name: Perejil
    synonyms: []
    care: Corta los tallos de fuera a ras de suelo y deja el centro. En su segunda primavera florece y se endurece, así que renuévalo cada año.
    sowing: Puede tardar un mes en nacer; remoja la semilla una noche y no dejes secar el surco.
    soil: Hondo y fresco, siempre en sitio nuevo, pues enferma si se repite.
  fr:
    name: Persil
    synonyms: [Persil plat, Persil frisé]
    care: Prenez les tiges du tour au ras du sol et laissez le cœur. Il fleurit et durcit au second printemps, ressemez donc chaque année.
    sowing: La levée peut prendre un mois ; trempez la graine une nuit et ne laissez pas sécher le rang.
    soil: Profond et frais, toujours à une place neuve, car il se succède mal.
  de:
    name: Petersilie
    synonyms: [Peterli]
    care: Die äußeren Stiele bodennah ernten und das Herz stehen lassen. Im zweiten Frühjahr blüht sie und wird derb, also jährlich neu säen.
    sowing: Die Keimung dauert bis zu einem Monat; Samen über Nacht einweichen und die Reihe feucht halten.
    soil: Tief und feucht, stets an neuer Stelle, da sie mit sich selbst unverträglich ist.
  pt:
    name: Salsa
    synonyms: [Salsinha]
    care: Corte os talos de fora rente ao chão e deixe o miolo. Na segunda primavera floresce e endurece, então renove todo ano.
    sowing: Pode levar um mês para nascer; deixe a semente de molho uma noite e não deixe a linha secar.
    soil: Fundo e úmido, sempre em lugar novo, pois adoece se repetida.
  it:
    name: Prezzemolo
    synonyms: []
    care: Taglia i gambi esterni a filo terra e lascia il cuore. Alla seconda primavera fiorisce e indurisce, quindi riseminalo ogni anno.
    sowing: Può impiegare un mese a nascere; ammolla il seme una notte e non far asciugare la fila.
    soil: Profondo e fresco, sempre in un posto nuovo, perché soffre se ripetuto.
  tr:
    name: Maydanoz
    synonyms: []
    care: Dış sapları dipten kesin, göbeği bırakın. İkinci baharında çiçeklenip kartlaşır; her yıl yeniden ekin.
    sowing: Çimlenmesi bir ayı bulabilir; tohumu bir gece ıslatın ve sırayı hiç kurutmayın.
    soil: Derin ve nemli, her seferinde yeni bir yer; üst üste ekilirse hastalanır.
  ar:
    name: بقدونس
    synonyms: [معدنوس]
    care: تُقص الأعناق الخارجية عند سطح الأرض ويُترك القلب. يزهر ويخشن في ربيعه الثاني، فيُجدد كل عام.
    sowing: قد يستغرق إنباته شهرًا، فتُنقع البذور ليلة ولا يُترك الخط ليجف.
    soil: تربة عميقة رطبة وفي موضع جديد كل مرة، لأنه يمرض إذا تكرر.
