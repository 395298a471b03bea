botanical: Melissa officinalis
family: Lamiaceae
group: herb
life: perennial
part: leaf
sun: partial
frost: hardy
waterEveryDays: 4
harvest: { days: 70, from: transplanting }
soilPh: [5.5, 7.0]
spacingCm: 35
depthCm: 0.2
weeks:
  startIndoors: [-8, -6]
  plantOut: [0, 6]
problems: [powdery-mildew, leaf-spot, rust]
text:
  en:
    name: Lemon balm
    synonyms: [Balm, Melissa]
    care: Shear the clump as flower buds form to get a fresh flush and stop it seeding everywhere. Dry the leaves quickly in shade and handle them gently, as bruises turn black.
    sowing: Press the fine seed onto damp compost and barely cover it, or split an old clump in spring.
    soil: Moist loam keeps the leaves soft; dry ground turns them small and yellow.
  es:
    name: Melisa
    synonyms: [Toronjil, Hierba limonera]
    care: Siega la mata al formarse los botones para que rebrote y no se resiembre por todas partes. Seca las hojas rápido a la sombra, sin magullarlas, porque se ennegrecen.
    sowing: Presiona la fina semilla sobre sustrato húmedo y cúbrela apenas, o divide una mata vieja en primavera.
    soil: El suelo franco y fresco da hojas tiernas; el seco, pequeñas y amarillas.
  fr:
    name: Mélisse
    synonyms: [Mélisse citronnelle, Mélisse officinale]
    care: Rabattez la touffe dès les boutons pour la faire repartir et l'empêcher de se ressemer partout. Séchez vite les feuilles à l'ombre sans les froisser, sinon elles noircissent.
    sowing: Plombez les fines graines sur un terreau humide en les couvrant à peine, ou divisez une vieille touffe au printemps.
    soil: Une terre fraîche garde les feuilles tendres ; au sec, elles jaunissent et rapetissent.
  de:
    name: Zitronenmelisse
    synonyms: [Melisse]
    care: Beim Knospenansatz zurückschneiden, damit sie frisch durchtreibt und sich nicht überall aussät. Die Blätter rasch im Schatten trocknen und schonend anfassen, denn Druckstellen werden schwarz.
    sowing: Die feine Saat auf feuchte Erde drücken und kaum bedecken oder im Frühjahr einen alten Horst teilen.
    soil: Frischer Lehm hält die Blätter weich; im Trockenen bleiben sie klein und gelb.
  pt:
    name: Erva-cidreira
    synonyms: [Melissa, Cidreira-verdadeira]
    care: Corte a touceira ao surgirem os botões, para que rebrote e não se espalhe por semente. Seque as folhas depressa, à sombra e sem amassar, senão escurecem.
    sowing: Pressione a semente fina sobre substrato úmido, quase sem cobrir, ou divida uma touceira velha na primavera.
    soil: Terra franca e fresca dá folhas macias; a seca, pequenas e amarelas.
  it:
    name: Melissa
    synonyms: [Cedronella, Erba limona]
    care: Rasare il cespo alla comparsa dei boccioli, così ricaccia e non si dissemina ovunque. Essiccare in fretta le foglie all'ombra senza ammaccarle, altrimenti anneriscono.
    sowing: Premere il seme minuto sul terriccio umido coprendolo appena, oppure dividere un vecchio cespo in primavera.
    soil: Un terreno fresco dà foglie tenere; all'asciutto restano piccole e gialle.
  tr:
    name: Oğul otu
    synonyms: [Melisa, Kovan otu]
    care: Tomurcuklanırken biçin ki tazelensin ve her yana tohum dökmesin. Yaprakları gölgede çabucak kurutun ve örselemeyin; ezilen yerler kararır.
    sowing: İnce tohumu nemli harca bastırıp çok az örtün ya da ilkbaharda eski bir kökü bölün.
    soil: Nemli tınlı toprakta yapraklar yumuşak olur; kuru yerde küçülüp sararır.
  ar:
    name: مليسة
    synonyms: [ترنجان, بلسم الليمون]
    care: جزّ النبات عند ظهور البراعم ليتجدد ولا ينثر بذوره في كل مكان. جفف الأوراق سريعًا في الظل وبرفق، لأن المرضوض منها يسودّ.
    sowing: اضغط البذور الدقيقة على تربة رطبة وغطها بالكاد، أو قسّم نباتًا قديمًا في الربيع.
    soil: الطميية الرطبة تبقي الأوراق غضة، والجافة تجعلها صغيرة صفراء.
