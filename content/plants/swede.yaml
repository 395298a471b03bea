botanical: Brassica napus var. napobrassica
family: Brassicaceae
group: vegetable
life: annual
part: root
sun: full
frost: hardy
waterEveryDays: 5
harvest:
  days: 100
  from: sowing
soilPh: [6.0, 7.0]
spacingCm: 22
depthCm: 1
weeks:
  sow: [3, 10]
problems: [clubroot, cabbage-root-fly, flea-beetles, powdery-mildew]
text:
  en:
    name: Swede
    synonyms: [Rutabaga, Neep]
    care: It bulks up slowly in cool, damp weather, and rain after drought splits it. Let the first frosts mellow the flesh, then lift and clamp before it coarsens in late winter.
    sowing: Sow from late spring in cool districts, later in warm ones, where early crops fall to mildew.
    soil: Firm, limed loam with enough boron to prevent brown heart.
    toxic: Long spells on swedes, especially flowering regrowth, can cause anaemia and liver damage in cattle and sheep.
  es:
    name: Colinabo
    synonyms: [Rutabaga, Nabo sueco, Nabicol]
    care: Engorda despacio con tiempo fresco y húmedo, y la lluvia tras la sequía lo raja. Deja que las primeras heladas lo suavicen y guárdalo en silo antes de que se endurezca al final del invierno.
    sowing: Siembra desde finales de primavera en zonas frescas y más tarde en las cálidas, donde el oídio castiga al temprano.
    soil: Franco, firme y encalado, con boro suficiente para evitar el corazón pardo.
    toxic: Pastarlo mucho tiempo, sobre todo el rebrote en flor, puede causar anemia y daño hepático en vacas y ovejas.
  fr:
    name: Rutabaga
    synonyms: [Chou-navet]
    care: Il grossit lentement par temps frais et humide, et la pluie après la sécheresse le fend. Laissez les premières gelées l'adoucir, puis mettez-le en silo avant qu'il durcisse en fin d'hiver.
    sowing: Semez dès la fin du printemps en pays frais, plus tard ailleurs, où l'oïdium frappe les semis précoces.
    soil: Terre franche, ferme et chaulée, assez pourvue en bore contre le cœur brun.
    toxic: Un pâturage prolongé, surtout des repousses en fleur, peut causer anémie et lésions du foie chez bovins et moutons.
  de:
    name: Steckrübe
    synonyms: [Kohlrübe, Wruke, Bodenkohlrabi]
    care: Sie wächst bei kühlem, feuchtem Wetter langsam heran und platzt, wenn auf Dürre Regen folgt. Die ersten Fröste abwarten, dann einmieten, bevor sie im Spätwinter holzig wird.
    sowing: In kühlen Lagen ab dem späten Frühjahr säen, in warmen später, da frühe Bestände dort Mehltau bekommen.
    soil: Fester, gekalkter Lehm mit genug Bor gegen Glasigkeit und braune Herzen.
    toxic: Lange Fütterung, besonders mit blühendem Neuaustrieb, kann bei Rindern und Schafen Blutarmut und Leberschäden verursachen.
  pt:
    name: Rutabaga
    synonyms: [Couve-nabo, Nabo-sueco]
    care: Engrossa devagar com tempo fresco e úmido, e racha com chuva depois de seca. Deixe as primeiras geadas suavizarem a polpa e armazene antes que endureça no fim do inverno.
    sowing: Semeie desde o fim da primavera em regiões frescas e mais tarde nas quentes, onde o oídio ataca os plantios precoces.
    soil: Franco, firme e corrigido com calcário, com boro bastante para evitar o miolo pardo.
    toxic: O pastejo prolongado, sobretudo da rebrota florida, pode causar anemia e lesão no fígado de bovinos e ovelhas.
  it:
    name: Navone
    synonyms: [Rutabaga, Rapa svedese]
    care: Ingrossa piano con tempo fresco e umido, e la pioggia dopo la siccità lo spacca. Lascia che le prime brinate lo addolciscano, poi riponilo prima che indurisca a fine inverno.
    sowing: Semina da fine primavera nelle zone fresche, più tardi in quelle calde, dove l'oidio colpisce le colture precoci.
    soil: Di medio impasto, sodo e calcitato, con boro sufficiente contro il cuore bruno.
    toxic: Un pascolo prolungato, specie sui ricacci fioriti, può causare anemia e danni al fegato in bovini e pecore.
  tr:
    name: Sarı şalgam
    synonyms: [İsveç şalgamı, Rutabaga]
    care: Serin, nemli havada yavaş yavaş irileşir; kuraklığın ardından gelen yağmur onu çatlatır. İlk donlar tadını yumuşatsın, sonra kış sonunda kartlaşmadan söküp kuyulayın.
    sowing: Serin yörede bahar sonundan itibaren, erken ekimin külleme yaptığı sıcak yörede daha geç ekin.
    soil: Oturmuş, kireçlenmiş, iç kararmasını önleyecek kadar bor içeren tınlı toprak.
    toxic: Uzun süre, özellikle çiçekli sürgünleriyle otlatılması sığır ve koyunda kansızlık ve karaciğer hasarı yapabilir.
  ar:
    name: لفت سويدي
    synonyms: [روتاباغا, لفت أصفر]
    care: يكبر ببطء في الجو البارد الرطب، ويشققه المطر بعد الجفاف. دع أول الصقيع يلطّف طعمه، ثم اقلعه وخزّنه قبل أن يخشن آخر الشتاء.
    sowing: ابذره من آخر الربيع في المناطق الباردة، وأخّره في الدافئة حيث يصيب البياض الزراعات المبكرة.
    soil: تربة طميية متماسكة غير حامضية فيها من البورون ما يمنع اسمرار القلب.
    toxic: رعيه مدة طويلة، ولا سيما نمواته المزهرة، قد يسبب فقر الدم وتلف الكبد للأبقار والأغنام.
