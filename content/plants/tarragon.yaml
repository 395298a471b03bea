botanical: Artemisia dracunculus
family: Asteraceae
group: herb
life: perennial
part: leaf
sun: full
frost: hardy
waterEveryDays: 6
harvest: { days: 60, from: transplanting }
soilPh: [6.0, 7.0]
spacingCm: 45
weeks:
  plantOut: [0, 6]
problems: [rust, root-rot, powdery-mildew]
text:
  en:
    name: Tarragon
    synonyms: [French tarragon]
    care: Pinch the tips often for tender shoots and cut the stems down when they die back. Divide every third spring, before the tangled roots choke the clump and the flavour fades.
    sowing: French tarragon sets no usable seed, so plant a division or cutting. Seed packets hold the coarser Russian kind.
    soil: Light and gritty, since winter wet kills more plants than cold does.
  es:
    name: Estragón
    synonyms: [Dragoncillo, Tarragón]
    care: Despunta a menudo para tener brotes tiernos y corta los tallos cuando se sequen. Divide la mata cada tres primaveras, antes de que las raíces la ahoguen y pierda sabor.
    sowing: El estragón francés no da semilla útil, así que planta una división o un esqueje. Los sobres traen el ruso, más basto.
    soil: Ligero y arenoso, pues la humedad invernal mata más plantas que el frío.
  fr:
    name: Estragon
    synonyms: [Herbe dragon]
    care: Pincez souvent pour obtenir des pousses tendres et rabattez les tiges une fois sèches. Divisez tous les trois printemps, avant que les racines n'étouffent la touffe et que le parfum ne faiblisse.
    sowing: L'estragon français ne graine pas, plantez donc un éclat ou une bouture. Les sachets contiennent le russe, plus fade.
    soil: Léger et graveleux, car l'humidité hivernale en tue plus que le froid.
  de:
    name: Estragon
    synonyms: [Dragun, Bertram]
    care: Für zarte Triebe oft entspitzen und abgestorbene Stängel bodennah schneiden. Jedes dritte Frühjahr teilen, bevor der Wurzelfilz den Stock erstickt und das Aroma nachlässt.
    sowing: Französischer Estragon bildet keine brauchbaren Samen, daher Teilstücke oder Stecklinge setzen. Samentüten enthalten den derberen Russischen.
    soil: Leicht und sandig, denn Winternässe kostet mehr Pflanzen als Kälte.
  pt:
    name: Estragão
    synonyms: [Erva-dragão]
    care: Belisque as pontas para ter brotos tenros e corte as hastes quando secarem. Divida a touceira a cada três primaveras, antes que as raízes a sufoquem e o sabor diminua.
    sowing: O estragão-francês não dá semente útil, por isso plante uma divisão ou estaca. Os pacotes trazem o russo, mais grosseiro.
    soil: Leve e arenoso, pois o encharcamento no inverno mata mais que o frio.
  it:
    name: Dragoncello
    synonyms: [Estragone]
    care: Cimare spesso per avere getti teneri e tagliare gli steli quando seccano. Dividere ogni tre primavere, prima che le radici soffochino il cespo e l'aroma svanisca.
    sowing: Quello francese non dà seme utile, quindi si pianta una divisione o una talea. Le bustine contengono il russo, più grossolano.
    soil: Leggero e ghiaioso, perché l'umidità invernale ne uccide più del freddo.
  tr:
    name: Tarhun
    synonyms: [Tarhun otu]
    care: Körpe sürgün için uçları sık sık alın, kuruyan sapları dipten kesin. Kökler birbirini boğup aroma azalmadan, üç yılda bir ilkbaharda ayırın.
    sowing: Fransız tarhunu işe yarar tohum vermez; kökten ayırma ya da çelik dikin. Paketlerdeki tohum daha yavan Rus tarhunudur.
    soil: Hafif ve kumlu olmalı; kış ıslaklığı soğuktan çok bitki öldürür.
  ar:
    name: طرخون
    synonyms: [ترخون]
    care: اقطف القمم كثيرًا لتحصل على أفرع غضة، وقص السيقان حين تجف. قسّم النبات في الربيع كل ثلاث سنوات قبل أن تخنقه جذوره وتضعف نكهته.
    sowing: الطرخون الفرنسي لا يعطي بذورًا صالحة، فازرع خلفة أو عقلة. البذور المباعة من النوع الروسي الأضعف نكهة.
    soil: خفيفة حصوية، فبلل الشتاء يقتل منه أكثر مما يقتل البرد.
