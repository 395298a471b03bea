botanical: Prunus dulcis
family: Rosaceae
group: nut
life: perennial
part: fruit
sun: full
frost: hardy
waterEveryDays: 14
soilPh: [6.5, 8.0]
spacingCm: 600
weeks:
  plantOut: [-8, -2]
autumnWeeks: [0, 6]
problems: [shot-hole, brown-rot, aphids, canker, spider-mites]
text:
  en:
    name: Almond
    synonyms: [Sweet almond]
    care: Choose late-flowering varieties where spring frosts strike, and bring in bees for the blossom. Knock the nuts on to sheets when the hulls split, then hull and dry them before rain.
    sowing: Plant grafted trees in winter, self-fertile or in matched pairs. Trees raised from nuts may turn out bitter.
    soil: Dry, stony and limy land is fine, but it cannot stand wet feet.
    toxic: Bitter kernels and wilting foliage are rich in cyanide compounds and can be fatal to ruminants, horses, pigs and poultry.
  es:
    name: Almendro
    synonyms: [Almendra, Alloza]
    care: Elige variedades de floración tardía donde hiele en primavera y lleva colmenas en la flor. Varea sobre lonas cuando se abra la piel, y pela y seca antes de las lluvias.
    sowing: Planta en invierno injertos autofértiles o parejas compatibles. Los árboles nacidos de almendra pueden salir amargos.
    soil: Va bien en secano pedregoso y calizo, pero no soporta raíces mojadas.
    toxic: Las almendras amargas y el follaje marchito son ricos en compuestos de cianuro y pueden matar a rumiantes, caballos, cerdos y aves.
  fr:
    name: Amandier
    synonyms: [Amande]
    care: Préférez les variétés à floraison tardive en zone gélive et amenez des ruches. Gaulez sur des bâches quand les enveloppes s'ouvrent, puis écalez et séchez avant les pluies.
    sowing: Plantez en hiver des sujets greffés, autofertiles ou par paires compatibles. Un arbre de semis peut donner des amandes amères.
    soil: Un terrain sec, pierreux et calcaire lui va, mais jamais les pieds mouillés.
    toxic: Amandes amères et feuillage flétri, riches en composés cyanogènes, peuvent tuer ruminants, chevaux, porcs et volailles.
  de:
    name: Mandel
    synonyms: [Mandelbaum, Süßmandel]
    care: In Spätfrostlagen spät blühende Sorten wählen und zur Blüte Bienen aufstellen. Sobald die Hüllen aufplatzen, die Mandeln auf Planen schlagen, enthülsen und vor dem Regen trocknen.
    sowing: Im Winter veredelte Bäume setzen, selbstfruchtbar oder als passendes Paar. Sämlinge können bittere Kerne tragen.
    soil: Trockenes, steiniges Kalkland passt, nasse Füße verträgt sie gar nicht.
    toxic: Bittermandeln und welkendes Laub sind reich an Blausäureverbindungen und können für Wiederkäuer, Pferde, Schweine und Geflügel tödlich sein.
  pt:
    name: Amendoeira
    synonyms: [Amêndoa]
    care: Escolha variedades de florada tardia onde há geada na primavera e traga colmeias. Vareje sobre lonas quando a casca verde abrir, depois descasque e seque antes das chuvas.
    sowing: Plante no inverno mudas enxertadas, autoférteis ou em pares compatíveis. Árvores de semente podem dar amêndoas amargas.
    soil: Terra seca, pedregosa e calcária serve, mas não tolera raízes molhadas.
    toxic: Amêndoas amargas e folhagem murcha são ricas em compostos de cianeto e podem matar ruminantes, cavalos, porcos e aves.
  it:
    name: Mandorlo
    synonyms: [Mandorla]
    care: Scegli varietà a fioritura tardiva dove gela in primavera e porta le api. Bacchia sui teli quando il mallo si apre, poi smalla e asciuga prima delle piogge.
    sowing: Pianta in inverno innesti autofertili o in coppie compatibili. Gli alberi nati da seme possono dare mandorle amare.
    soil: Va bene terra arida, sassosa e calcarea, ma non sopporta radici bagnate.
    toxic: Mandorle amare e fogliame appassito sono ricchi di composti cianogenetici e possono uccidere ruminanti, cavalli, maiali e pollame.
  tr:
    name: Badem
    synonyms: [Payam, Çağla]
    care: İlkbahar donu olan yerde geç çiçeklenen çeşit seçin ve çiçekte kovan getirin. Yeşil kabuk çatlayınca sergi üstüne silkeleyin, yağmurlardan önce soyup kurutun.
    sowing: Kışın kendine verimli veya birbirine uygun aşılı fidanlar dikin. Tohumdan yetişen ağaç acı çıkabilir.
    soil: Kıraç, taşlı ve kireçli arazi uygundur, ama kökü ıslaklığa hiç gelmez.
    toxic: Acı badem ve solan yapraklar siyanürlü bileşiklerce zengindir; geviş getirenleri, atları, domuzları ve kanatlıları öldürebilir.
  ar:
    name: اللوز
    synonyms: [لوز حلو, عوجا]
    care: اختر أصنافًا متأخرة الإزهار حيث يضرب صقيع الربيع، وأحضر النحل وقت الزهر. انفض الثمار على مفارش حين تنشق قشرتها، ثم قشّرها وجففها قبل المطر.
    sowing: اغرس شتاءً شتلات مطعّمة ذاتية الإخصاب أو أزواجًا متوافقة. أشجار البذور قد تأتي بلوز مر.
    soil: تصلح له الأرض البعلية الحجرية الكلسية، ولا يطيق بلل الجذور.
    toxic: اللوز المر والورق الذابل غنيان بمركبات السيانيد وقد يقتلان المجترات والخيل والخنازير والدواجن.
