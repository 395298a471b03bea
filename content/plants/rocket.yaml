botanical: Eruca vesicaria
family: Brassicaceae
group: vegetable
life: annual
part: leaf
sun: partial
frost: hardy
waterEveryDays: 2
harvest:
  days: 35
  from: sowing
soilPh: [6, 7.5]
spacingCm: 8
depthCm: 0.5
weeks:
  sow: [-4, 6]
autumnWeeks: [-8, -3]
repeatEveryDays: 14
problems: [flea-beetles, bolting, downy-mildew]
text:
  en:
    name: Rocket
    synonyms: [Arugula, Rucola]
    care: The drier and hotter it grows, the fiercer it tastes. Shear it above the growing point for two or three cuts; the flowers are edible too.
    sowing: Scatter thinly in short bands and cover with fleece straight away.
    soil: Ordinary soil, but count it as a cabbage in the rotation.
  es:
    name: Rúcula
    synonyms: [Roqueta, Oruga]
    care: Cuanto más calor y sed pasa, más pica. Siégala por encima del brote para dos o tres cortes; las flores también se comen.
    sowing: Siembra ralo en bandas cortas y cubre enseguida con manta.
    soil: Corriente, pero cuenta como una col en la rotación.
  fr:
    name: Roquette
    synonyms: []
    care: Plus elle a chaud et soif, plus elle pique. Coupez au-dessus du cœur pour deux ou trois récoltes ; les fleurs se mangent aussi.
    sowing: Semez clair en courtes bandes et posez aussitôt un voile.
    soil: Ordinaire, mais comptez-la comme un chou dans la rotation.
  de:
    name: Rucola
    synonyms: [Rauke, Salatrauke]
    care: Je heißer und trockener sie steht, desto schärfer schmeckt sie. Über dem Herz geschnitten gibt sie zwei bis drei Ernten; auch die Blüten sind essbar.
    sowing: Dünn in kurzen Bändern säen und sofort mit Vlies abdecken.
    soil: Normaler Boden, in der Fruchtfolge aber wie Kohl zu rechnen.
  pt:
    name: Rúcula
    synonyms: []
    care: Quanto mais calor e sede passa, mais ardida fica. Corte acima do olho para duas ou três colheitas; as flores também se comem.
    sowing: Espalhe ralo em faixas curtas e cubra logo com manta.
    soil: Comum, mas conte-a como couve na rotação.
  it:
    name: Rucola
    synonyms: [Ruchetta]
    care: Più soffre caldo e sete, più pizzica. Tagliala sopra il germoglio per due o tre sfalci; si mangiano anche i fiori.
    sowing: Spargi rado in brevi strisce e copri subito con tessuto non tessuto.
    soil: Comune, ma nella rotazione contala come un cavolo.
  tr:
    name: Roka
    synonyms: []
    care: Ne kadar sıcak ve kurak büyürse o kadar acı olur. Sürgün ucunun üstünden biçerseniz iki üç kez ürün verir; çiçekleri de yenir.
    sowing: Kısa şeritlere seyrek serpin ve hemen örtü serin.
    soil: Sıradan toprak yeter, ancak ekim nöbetinde lahana sayılır.
  ar:
    name: جرجير
    synonyms: [روكا]
    care: كلما اشتد عليه الحر والعطش ازداد حدة. يُحش فوق القمة النامية فيعطي حشتين أو ثلاثًا، وتؤكل أزهاره أيضًا.
    sowing: يُنثر خفيفًا في شرائط قصيرة ويُغطى بالقماش الزراعي فورًا.
    soil: تربة عادية، لكنه يُحسب من الصليبيات في الدورة الزراعية.
