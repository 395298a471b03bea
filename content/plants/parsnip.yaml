botanical: Pastinaca sativa
family: Apiaceae
group: vegetable
life: annual
part: root
sun: full
frost: hardy
waterEveryDays: 7
harvest:
  days: 120
  from: sowing
soilPh: [6.0, 7.0]
spacingCm: 12
depthCm: 1
weeks:
  sow: [-3, 5]
problems: [carrot-fly, canker, leaf-miners, leaf-spot]
text:
  en:
    name: Parsnip
    synonyms: []
    care: Leave the roots in the ground until frost has sweetened them, but lift before they regrow in spring. Cover your arms when weeding, because the sap blisters skin in sunlight.
    sowing: Buy fresh seed each year and mark the slow row with a few radishes, which come up first.
    soil: Deeply loosened loam, manured for the previous crop rather than this one.
    toxic: The leaves contain furocoumarins that cause sunburn-like sores in horses, cattle, pigs and poultry.
  es:
    name: Chirivía
    synonyms: [Pastinaca]
    care: Deja las raíces en tierra hasta que la helada las endulce, pero sácalas antes del rebrote de primavera. Cúbrete los brazos al escardar, porque su savia levanta ampollas con el sol.
    sowing: Compra semilla nueva cada año y marca la línea con unos rabanitos, que nacen mucho antes.
    soil: Franco y mullido en profundidad, estercolado para el cultivo anterior y no para este.
    toxic: Las hojas tienen furocumarinas que causan quemaduras con el sol a caballos, vacas, cerdos y aves.
  fr:
    name: Panais
    synonyms: []
    care: Laissez les racines en terre jusqu'à ce que le gel les adoucisse, mais arrachez avant la reprise printanière. Couvrez vos bras pour désherber, car la sève donne des cloques au soleil.
    sowing: Rachetez des graines chaque année et repérez ce rang lent avec quelques radis, qui lèvent les premiers.
    soil: Terre franche ameublie en profondeur, fumée pour la culture précédente seulement.
    toxic: Les furocoumarines des feuilles provoquent des brûlures au soleil chez les chevaux, bovins, porcs et volailles.
  de:
    name: Pastinake
    synonyms: [Hammelmöhre]
    care: Die Wurzeln im Boden lassen, bis Frost sie gesüßt hat, aber vor dem Neuaustrieb ernten. Beim Jäten die Arme bedecken, denn der Saft verursacht in der Sonne Blasen.
    sowing: Jedes Jahr frisches Saatgut kaufen und die langsam keimende Reihe mit Radieschen markieren.
    soil: Tief gelockerter Lehm, der zur Vorfrucht Mist bekommen hat.
    toxic: Furocumarine im Laub lösen bei Pferden, Rindern, Schweinen und Geflügel sonnenbrandartige Hautschäden aus.
  pt:
    name: Pastinaca
    synonyms: [Cherovia, Chirívia]
    care: Deixe as raízes na terra até a geada adoçá-las, mas arranque antes da rebrota de primavera. Cubra os braços ao capinar, porque a seiva faz bolhas na pele ao sol.
    sowing: Compre semente nova todo ano e marque a linha com alguns rabanetes, que nascem bem antes.
    soil: Franco e afofado em profundidade, estercado para a cultura anterior e não para esta.
    toxic: As folhas têm furocumarinas que causam queimaduras ao sol em cavalos, bovinos, porcos e aves.
  it:
    name: Pastinaca
    synonyms: []
    care: Lascia le radici in terra finché il gelo le addolcisce, ma cavale prima della ripresa primaverile. Copri le braccia quando diserbi, perché al sole la linfa provoca vesciche.
    sowing: Compra seme fresco ogni anno e segna la fila con qualche ravanello, che spunta molto prima.
    soil: Di medio impasto, lavorato a fondo e letamato per la coltura precedente.
    toxic: Le furocumarine delle foglie causano scottature al sole in cavalli, bovini, maiali e pollame.
  tr:
    name: Yaban havucu
    synonyms: [Karakavza, Pastinak]
    care: Kökleri don tatlandırana kadar toprakta bırakın ama baharda sürmeden sökün. Özsuyu güneşte deriyi kabarttığı için ot alırken kollarınızı örtün.
    sowing: Her yıl taze tohum alın ve geç çıkan sırayı önce biten birkaç turpla işaretleyin.
    soil: Derin işlenmiş, gübresi önceki ürüne verilmiş tınlı toprak.
    toxic: Yapraklardaki furokumarinler at, sığır, domuz ve kanatlılarda güneş yanığına benzer yaralar açar.
  ar:
    name: جزر أبيض
    synonyms: [باستيناكا, سيسارون]
    care: اترك الجذور في الأرض حتى يحلّيها الصقيع، واقلعها قبل أن تعاود النمو ربيعًا. غطِّ ذراعيك عند التعشيب لأن عصارته تقرّح الجلد في الشمس.
    sowing: اشترِ بذورًا جديدة كل عام، وعلّم الخط البطيء ببعض الفجل الذي ينبت قبله.
    soil: تربة طميية محروثة عميقًا سُمّدت للمحصول السابق لا لهذا.
    toxic: في الأوراق فوروكومارينات تسبب قروحًا كحروق الشمس للخيول والأبقار والخنازير والدواجن.
