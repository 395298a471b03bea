botanical: Vicia sativa
family: Fabaceae
group: fodder
life: annual
part: leaf
sun: full
frost: hardy
harvest: { days: 80, from: sowing }
soilPh: [6.0, 7.0]
depthCm: 3
weeks:
  sow: [-6, 2]
autumnWeeks: [-8, -2]
problems: [aphids, weevils, ascochyta-blight, chocolate-spot, rust]
text:
  en:
    name: Common vetch
    synonyms: [Tares, Vetch]
    care: Mow for hay as the lowest pods form, before the tangle rots underneath. For green manure, turn it in at flowering, when it holds the most nitrogen.
    sowing: Drill with oats or barley for it to climb, in autumn where winters are moderate and otherwise in early spring.
    soil: Most drained loams and clays, with some phosphate but no nitrogen.
    toxic: The seeds contain nerve toxins and cyanide compounds that harm poultry, pigs and horses, and lush growth can bloat ruminants.
  es:
    name: Veza
    synonyms: [Arveja forrajera, Vicia, Ebo]
    care: Siega para heno al formarse las vainas bajas, antes de que la maraña se pudra por debajo. Como abono verde, entiérrala en flor, cuando más nitrógeno tiene.
    sowing: Siémbrala con avena o cebada como tutor, en otoño si el invierno es moderado o al comenzar la primavera.
    soil: Casi cualquier franco o arcilla con drenaje, con algo de fósforo y sin nitrógeno.
    toxic: Las semillas llevan neurotoxinas y compuestos de cianuro que dañan a aves, cerdos y caballos, y el forraje tierno puede timpanizar a los rumiantes.
  fr:
    name: Vesce commune
    synonyms: [Vesce cultivée]
    care: Fauchez en foin à la formation des premières gousses, avant que le dessous ne pourrisse. En engrais vert, enfouissez-la en fleur, quand elle est le plus riche en azote.
    sowing: Semez avec une avoine ou une orge pour tuteur, en automne si l'hiver est modéré, sinon en début de printemps.
    soil: La plupart des limons et argiles drainés, avec du phosphore mais sans azote.
    toxic: Les graines contiennent des neurotoxines et des composés cyanogènes nocifs aux volailles, porcs et chevaux, et le fourrage jeune peut météoriser les ruminants.
  de:
    name: Saatwicke
    synonyms: [Futterwicke, Sommerwicke]
    care: Für Heu mähen, wenn die untersten Hülsen ansetzen, bevor das Gewirr von unten fault. Als Gründüngung in der Blüte einarbeiten, dann enthält sie den meisten Stickstoff.
    sowing: Mit Hafer oder Gerste als Stützfrucht drillen, bei milden Wintern im Herbst, sonst im zeitigen Frühjahr.
    soil: Fast jeder durchlässige Lehm oder Ton, mit etwas Phosphat, aber ohne Stickstoff.
    toxic: Die Samen enthalten Nervengifte und Blausäureverbindungen, die Geflügel, Schweinen und Pferden schaden, und üppiges Grün kann Wiederkäuer blähen.
  pt:
    name: Ervilhaca
    synonyms: [Ervilhaca-comum, Vica]
    care: Corte para feno ao se formarem as vagens de baixo, antes que o emaranhado apodreça. Como adubo verde, incorpore na florada, quando tem mais nitrogênio.
    sowing: Semeie com aveia ou cevada como suporte, no outono se o inverno for moderado, senão no começo da primavera.
    soil: Quase todo solo franco ou argiloso drenado, com algum fósforo e sem nitrogênio.
    toxic: As sementes têm neurotoxinas e compostos de cianeto que prejudicam aves, porcos e cavalos, e a forragem tenra pode estufar ruminantes.
  it:
    name: Veccia comune
    synonyms: [Veccia]
    care: Falciare per fieno quando si formano i baccelli più bassi, prima che il groviglio marcisca sotto. Da sovescio, interrarla in fioritura, quando è più ricca di azoto.
    sowing: Seminare con avena o orzo come tutore, in autunno dove l'inverno è moderato, altrimenti a inizio primavera.
    soil: Quasi ogni terreno franco o argilloso drenato, con un po' di fosforo e senza azoto.
    toxic: I semi contengono neurotossine e composti cianogenetici nocivi a pollame, suini e cavalli, e il foraggio tenero può gonfiare i ruminanti.
  tr:
    name: Adi fiğ
    synonyms: [Fiğ, Yaygın fiğ]
    care: Kuru ot için alt baklalar oluşurken, yatan kısım alttan çürümeden biçin. Yeşil gübre için azotun en bol olduğu çiçeklenmede toprağa gömün.
    sowing: Tutunması için yulaf ya da arpayla karışık, kışı ılımlı yerde güzün, değilse erken ilkbaharda ekin.
    soil: Süzek tın ve killerin çoğunda olur; biraz fosfor ister, azot istemez.
    toxic: Tohumlarındaki sinir zehirleri ve siyanür bileşikleri kanatlı, domuz ve ata zarar verir; körpe otu geviş getirenleri şişirebilir.
  ar:
    name: بيقية
    synonyms: [بيقة, بيقية علفية]
    care: حشّها للدريس عند تكوّن القرون السفلى، قبل أن يتعفن المتشابك منها من أسفل. وللسماد الأخضر اقلبها وقت الإزهار حين يبلغ آزوتها أقصاه.
    sowing: ازرعها مع الشوفان أو الشعير لتتسلقه، خريفًا حيث الشتاء معتدل وإلا ففي أول الربيع.
    soil: معظم الأراضي الطميية والطينية المصروفة، مع بعض الفوسفات ودون آزوت.
    toxic: في بذورها سموم عصبية ومركبات سيانيد تضر الدواجن والخنازير والخيل، والنمو الغض قد ينفخ المجترات.
