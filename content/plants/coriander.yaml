botanical: Coriandrum sativum
family: Apiaceae
group: herb
life: annual
part: leaf
sun: partial
frost: halfHardy
waterEveryDays: 3
harvest:
  days: 45
  from: sowing
soilPh: [6, 7.5]
spacingCm: 8
depthCm: 1
weeks:
  sow: [-2, 8]
autumnWeeks: [-8, -4]
repeatEveryDays: 21
problems: [bolting, aphids, powdery-mildew]
text:
  en:
    name: Coriander
    synonyms: [Cilantro]
    care: Feathery leaves mean that flowers are coming and the leaf crop is over. Let those plants stand, and bag the heads for spice when they turn tan.
    sowing: Crack the round husks gently, as each holds two seeds, and do not transplant.
    soil: Light and cool, with room for a thin taproot.
  es:
    name: Cilantro
    synonyms: [Coriandro]
    care: Las hojas plumosas anuncian la flor y el fin del corte. Deja esas plantas y embolsa las umbelas para especia cuando se tuesten.
    sowing: Quiebra con suavidad las cáscaras, que traen dos semillas, y no trasplantes.
    soil: Ligero y fresco, con sitio para su raíz fina y larga.
  fr:
    name: Coriandre
    synonyms: [Persil arabe]
    care: Des feuilles plumeuses annoncent la fleur et la fin des coupes. Laissez ces pieds et ensachez les ombelles pour l'épice quand elles blondissent.
    sowing: Écrasez doucement les coques, qui renferment deux graines, et ne repiquez pas.
    soil: Léger et frais, avec de la place pour son fin pivot.
  de:
    name: Koriander
    synonyms: [Cilantro]
    care: Gefiederte Blätter kündigen die Blüte und das Ende der Blatternte an. Diese Pflanzen stehen lassen und die hellbraunen Dolden als Gewürz eintüten.
    sowing: Die runden Früchte leicht andrücken, da jede zwei Samen enthält, und nicht verpflanzen.
    soil: Leicht und kühl, mit Platz für die dünne Pfahlwurzel.
  pt:
    name: Coentro
    synonyms: [Coentros]
    care: Folhas rendadas anunciam a flor e o fim dos cortes. Deixe essas plantas e ensaque as umbelas para tempero quando dourarem.
    sowing: Quebre de leve as cascas, que trazem duas sementes, e não transplante.
    soil: Leve e fresco, com espaço para a raiz fina e comprida.
  it:
    name: Coriandolo
    synonyms: [Cilantro]
    care: Le foglie piumose annunciano il fiore e la fine dei tagli. Lascia quelle piante e insacchetta le ombrelle per la spezia quando imbiondiscono.
    sowing: Schiaccia piano i gusci, che contengono due semi, e non trapiantare.
    soil: Leggero e fresco, con spazio per il sottile fittone.
  tr:
    name: Kişniş
    synonyms: [Aşotu, Kinzi]
    care: Tüysü yapraklar çiçeğin geldiğini ve yaprak hasadının bittiğini gösterir. Bu bitkileri bırakın, şemsiyeler sararınca baharat için torbalayın.
    sowing: İkişer tohum taşıyan yuvarlak kabukları hafifçe ezin ve şaşırtma yapmayın.
    soil: İnce kazık köküne yer bırakan hafif ve serin toprak.
  ar:
    name: كزبرة
    synonyms: [قزبر, كسبرة]
    care: ظهور الأوراق الريشية يعني قرب الإزهار وانتهاء الحش. تُترك تلك النباتات وتُجمع نوراتها في أكياس للتوابل حين تسمرّ.
    sowing: تُجرش الثمار برفق ففي كل منها بذرتان، ولا تُنقل الشتلات.
    soil: تربة خفيفة باردة تتسع لجذرها الوتدي الرفيع.
