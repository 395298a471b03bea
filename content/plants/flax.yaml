botanical: Linum usitatissimum
family: Linaceae
group: grain
life: annual
part: fruit
sun: full
frost: halfHardy
harvest: { days: 100, from: sowing }
soilPh: [6.0, 6.8]
depthCm: 2
weeks:
  sow: [-4, 1]
problems: [flea-beetles, fusarium-wilt, rust, powdery-mildew]
text:
  en:
    name: Flax
    synonyms: [Linseed]
    care: Its narrow leaves shade nothing, so start with clean land. Pull for fibre about a month after flowering, as the stems yellow, or wait for linseed until the bolls rattle.
    sowing: Sow densely for long unbranched fibre stems and about half as thickly for seed, with six years between crops.
    soil: Fine, firm silt loam without fresh manure, which lodges it and coarsens the fibre.
    toxic: Green or wilted plants and warm-soaked raw seed release cyanide, most dangerous to cattle and sheep.
  es:
    name: Lino
    synonyms: [Linaza]
    care: Sus hojas estrechas no dan sombra, así que parte de un terreno limpio. Arranca para fibra un mes tras la floración, al amarillear el tallo, o espera a que suenen las cápsulas para linaza.
    sowing: Siembra espeso para fibra larga sin ramas y a la mitad para grano, dejando seis años entre cultivos.
    soil: Limoso, fino y firme, sin estiércol fresco, que lo encama y embastece la fibra.
    toxic: La planta verde o marchita y la semilla cruda remojada en tibio liberan cianuro, peligroso sobre todo para vacas y ovejas.
  fr:
    name: Lin
    synonyms: [Lin textile, Lin oléagineux]
    care: Ses feuilles étroites n'ombragent rien, partez donc d'une terre propre. Arrachez pour la fibre un mois après la floraison, tiges jaunissantes, ou attendez pour la graine que les capsules sonnent.
    sowing: Semez dru pour de longues tiges sans rameaux, moitié moins pour la graine, avec six ans entre deux lins.
    soil: Limon fin et rappuyé, sans fumier frais, qui fait verser et grossit la fibre.
    toxic: Les plantes vertes ou flétries et la graine crue trempée à l'eau tiède libèrent du cyanure, dangereux surtout pour bovins et moutons.
  de:
    name: Lein
    synonyms: [Flachs, Öllein]
    care: Die schmalen Blätter beschatten nichts, daher auf sauberem Acker beginnen. Für Fasern etwa einen Monat nach der Blüte bei Gelbreife raufen, für Leinsamen warten, bis die Kapseln rascheln.
    sowing: Für lange, unverzweigte Faserstängel dicht säen, für Samen etwa halb so dicht, mit sechs Jahren Anbaupause.
    soil: Feiner, fester Lösslehm ohne frischen Mist, der Lager und grobe Fasern bringt.
    toxic: Grüne oder welke Pflanzen und lauwarm eingeweichte rohe Samen setzen Blausäure frei, gefährlich vor allem für Rinder und Schafe.
  pt:
    name: Linho
    synonyms: [Linhaça]
    care: As folhas estreitas não fazem sombra, por isso comece com a terra limpa. Arranque para fibra um mês após a florada, com o caule amarelando, ou espere as cápsulas chocalharem para linhaça.
    sowing: Semeie denso para fibra longa sem ramos e com metade da densidade para grão, com seis anos entre cultivos.
    soil: Siltoso, fino e firme, sem esterco fresco, que acama e engrossa a fibra.
    toxic: A planta verde ou murcha e a semente crua demolhada em água morna liberam cianeto, perigoso sobretudo para bovinos e ovinos.
  it:
    name: Lino
    synonyms: [Lino da fibra, Lino da olio]
    care: Le foglie strette non fanno ombra, quindi serve un campo pulito. Estirpare per la fibra un mese dopo la fioritura, a steli ingialliti, o attendere per il seme che le capsule suonino.
    sowing: Seminare fitto per steli da fibra lunghi e senza rami, la metà per il seme, con sei anni di intervallo.
    soil: Limoso, fine e assestato, senza letame fresco, che lo alletta e ingrossa la fibra.
    toxic: Le piante verdi o appassite e il seme crudo ammollato in acqua tiepida liberano cianuro, pericoloso soprattutto per bovini e ovini.
  tr:
    name: Keten
    synonyms: [Zeyrek, Bezir]
    care: Dar yaprakları gölge yapmadığından otsuz tarlayla başlayın. Lif için çiçekten bir ay kadar sonra saplar sararırken yolun; tohum için kapsüllerin tıkırdamasını bekleyin.
    sowing: Uzun, dalsız lif için sık, tohum için yarı sıklıkta ekin; iki keten arasında altı yıl bırakın.
    soil: İnce, oturmuş milli toprak ister; taze gübre yatırır ve lifi kabalaştırır.
    toxic: Yeşil ya da solmuş bitki ile ılık suda bekletilmiş çiğ tohum siyanür salar; en çok sığır ve koyun için tehlikelidir.
  ar:
    name: كتان
    synonyms: [بذر الكتان, زريعة الكتان]
    care: أوراقه الضيقة لا تظلل الأرض، فابدأ بحقل نظيف. اقلعه للألياف بعد الإزهار بنحو شهر حين تصفرّ السيقان، أو انتظر للبذور حتى تخشخش الكبسولات.
    sowing: ازرعه كثيفًا لسيقان ألياف طويلة بلا فروع، وبنصف الكثافة للبذور، مع ست سنوات بين الزرعتين.
    soil: غرينية ناعمة متماسكة بلا سماد طازج، فهو يرقده ويخشّن أليافه.
    toxic: النبات الأخضر أو الذابل والبذور النيئة المنقوعة في ماء فاتر تطلق السيانيد، وخطره أشد على الأبقار والأغنام.
