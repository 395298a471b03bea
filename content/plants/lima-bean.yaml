botanical: Phaseolus lunatus
family: Fabaceae
group: vegetable
life: annual
part: fruit
sun: full
frost: tender
waterEveryDays: 4
harvest:
  days: 85
  from: sowing
soilPh: [6.0, 7.0]
spacingCm: 20
depthCm: 3
weeks:
  sow: [2, 7]
problems: [downy-mildew, anthracnose, stink-bugs, leaf-beetles, spider-mites]
text:
  en:
    name: Lima bean
    synonyms: [Butter bean]
    care: Pole types want a long, warm season, so grow small-seeded bush ones where summer is short. Shell when the pods bulge but are still green, and always boil the beans uncovered.
    sowing: Sow later than French beans, eye downwards in loose earth, so that the big seed leaves can pull free.
    soil: Warm, open sandy loam; heavy feeding only delays the pods.
    toxic: Raw seeds, dark ones above all, and the foliage can release cyanide, endangering ruminants, horses, pigs and poultry.
  es:
    name: Judía de Lima
    synonyms: [Garrofón, Pallar, Frijol lima]
    care: Las de enrame piden una temporada larga y cálida; con verano corto, elige las enanas de grano pequeño. Desgrana con la vaina abultada y aún verde, y hiérvelas siempre sin tapa.
    sowing: Siembra después que la judía común, con el ojo hacia abajo en tierra suelta, para que salgan sus grandes cotiledones.
    soil: Franco arenoso, cálido y aireado; abonar mucho solo retrasa las vainas.
    toxic: Las semillas crudas, sobre todo oscuras, y el follaje pueden liberar cianuro, peligroso para rumiantes, caballos, cerdos y aves.
  fr:
    name: Haricot de Lima
    synonyms: [Pois du Cap, Pois savon]
    care: Les grimpants exigent une longue saison chaude; si l'été est bref, prenez des nains à petits grains. Écossez quand la gousse est gonflée mais verte, et faites toujours bouillir à découvert.
    sowing: Semez après le haricot commun, hile en bas dans une terre fine, pour libérer les gros cotylédons.
    soil: Sablo-limoneux, chaud et aéré; trop d'engrais ne fait que retarder les gousses.
    toxic: Les graines crues, surtout foncées, et le feuillage peuvent libérer du cyanure, dangereux pour ruminants, chevaux, porcs et volailles.
  de:
    name: Limabohne
    synonyms: [Mondbohne, Butterbohne]
    care: Kletternde Sorten verlangen eine lange, warme Saison, für kurze Sommer taugen kleinsamige Buschformen. Auspalen, wenn die Hülsen prall, aber noch grün sind, und stets ohne Deckel kochen.
    sowing: Später als Gartenbohnen mit dem Nabel nach unten in lockere Erde legen, damit die großen Keimblätter durchkommen.
    soil: Warmer, luftiger sandiger Lehm; starke Düngung verzögert nur den Ansatz.
    toxic: Rohe, vor allem dunkle Samen und das Laub können Blausäure freisetzen und gefährden Wiederkäuer, Pferde, Schweine und Geflügel.
  pt:
    name: Feijão-fava
    synonyms: [Feijão-de-lima, Fava-de-lima]
    care: Os trepadores pedem estação longa e quente; com verão curto, plante os anões de grão miúdo. Debulhe com a vagem cheia e ainda verde, e ferva sempre com a panela destampada.
    sowing: Semeie depois do feijão comum, com o olho para baixo em terra fofa, para os grandes cotilédones saírem.
    soil: Franco-arenoso, quente e arejado; adubo demais só atrasa as vagens.
    toxic: Sementes cruas, sobretudo as escuras, e a folhagem podem liberar cianeto, perigoso para ruminantes, cavalos, porcos e aves.
  it:
    name: Fagiolo di Lima
    synonyms: [Fagiolo del Papa]
    care: I rampicanti vogliono una stagione lunga e calda; con estati brevi scegli i nani a seme piccolo. Sgrana a baccello gonfio ma ancora verde e fai sempre bollire senza coperchio.
    sowing: Semina dopo il fagiolo comune, con l'occhio in giù in terra fine, perché i grossi cotiledoni possano uscire.
    soil: Sabbioso, caldo e arieggiato; troppo concime ritarda soltanto i baccelli.
    toxic: I semi crudi, specie se scuri, e il fogliame possono liberare cianuro, pericoloso per ruminanti, cavalli, maiali e pollame.
  tr:
    name: Lima fasulyesi
    synonyms: [Ay fasulyesi]
    care: Sırık tipleri uzun, sıcak mevsim ister; yaz kısaysa küçük taneli bodurları ekin. Baklalar şişkin ama yeşilken ayıklayın ve taneleri hep kapağı açık kaynatın.
    sowing: Adi fasulyeden sonra, iri çenekleri çıkabilsin diye gevşek toprağa gözü aşağı bakacak biçimde ekin.
    soil: Sıcak, havadar kumlu tın; fazla gübre yalnızca baklayı geciktirir.
    toxic: Özellikle koyu renkli çiğ taneler ve yapraklar siyanür salarak geviş getirenleri, atları, domuzları ve kanatlıları zehirleyebilir.
  ar:
    name: فاصولياء ليما
    synonyms: [فاصوليا الزبدة, فاصوليا هلالية]
    care: الأصناف المتسلقة تحتاج موسمًا طويلًا دافئًا، فازرع القصيرة الصغيرة الحب حيث يقصر الصيف. فصّصها والقرون ممتلئة خضراء، واغلِ الحبوب دائمًا في قدر مكشوفة.
    sowing: ازرعها بعد الفاصولياء العادية وسُرّتها إلى أسفل في تربة ناعمة لتخرج فلقتاها الكبيرتان.
    soil: تربة رملية طميية دافئة مهواة، وكثرة السماد لا تزيد القرون إلا تأخرًا.
    toxic: البذور النيئة، ولا سيما الداكنة، والأوراق قد تطلق السيانيد فتهدد المجترات والخيول والخنازير والدواجن.
