botanical: Fagopyrum esculentum
family: Polygonaceae
group: grain
life: annual
part: fruit
sun: full
frost: tender
harvest: { days: 80, from: sowing }
soilPh: [5.0, 6.5]
depthCm: 3
weeks:
  sow: [1, 12]
problems: [birds, aphids, root-rot]
text:
  en:
    name: Buckwheat
    synonyms: [Common buckwheat]
    care: It outruns weeds and sets more grain with hives nearby. Cut when three quarters of the seeds are brown, though flowers remain; as green manure, mow at first bloom or it self-sows.
    sowing: Broadcast and rake in after all frost, timing it so that flowering misses the fiercest heat.
    soil: Light, poor and acid suits it; on rich ground it falls flat.
    toxic: Leaves, flowers and straw make pale-skinned cattle, sheep, goats, pigs and horses blister in sunlight.
  es:
    name: Trigo sarraceno
    synonyms: [Alforfón, Trigo negro]
    care: Gana a la maleza y grana mejor con colmenas cerca. Siega con tres cuartos de los granos pardos, aunque queden flores; como abono verde, córtalo al florecer o se resiembra.
    sowing: Siembra a voleo y rastrilla pasadas las heladas, de modo que la floración evite el calor más fuerte.
    soil: Le va el ligero, pobre y ácido; en tierra rica se tumba.
    toxic: Hojas, flores y paja causan ampollas con el sol en vacas, ovejas, cabras, cerdos y caballos de piel clara.
  fr:
    name: Sarrasin
    synonyms: [Blé noir]
    care: Il devance les herbes et graine mieux près des ruches. Coupez aux trois quarts de grains bruns, même s'il fleurit encore ; en engrais vert, fauchez aux premières fleurs, sinon il se ressème.
    sowing: Semez à la volée et ratissez après toute gelée, en calant la floraison hors des fortes chaleurs.
    soil: Léger, pauvre et acide lui convient ; en terre riche, il verse.
    toxic: Feuilles, fleurs et paille provoquent des brûlures au soleil chez les bovins, moutons, chèvres, porcs et chevaux à peau claire.
  de:
    name: Buchweizen
    synonyms: [Heidekorn, Heiden]
    care: Er wächst dem Unkraut davon und setzt neben Bienenstöcken mehr an. Trotz Blüten schneiden, wenn drei Viertel der Körner braun sind; als Gründüngung bei Blühbeginn mähen, sonst samt er aus.
    sowing: Nach dem letzten Frost breitwürfig säen und einrechen, sodass die Blüte nicht in die größte Hitze fällt.
    soil: Leicht, arm und sauer sagt ihm zu; auf fettem Boden lagert er.
    toxic: Blätter, Blüten und Stroh lösen bei hellhäutigen Rindern, Schafen, Ziegen, Schweinen und Pferden in der Sonne Hautblasen aus.
  pt:
    name: Trigo-sarraceno
    synonyms: [Trigo-mourisco]
    care: Vence o mato e grana melhor com colmeias por perto. Corte com três quartos dos grãos castanhos, mesmo havendo flores; como adubo verde, roce no início da florada ou ele se ressemeia.
    sowing: Semeie a lanço e cubra com ancinho após as geadas, de modo que a florada escape do calor mais forte.
    soil: Prefere o leve, pobre e ácido; em terra rica, acama.
    toxic: Folhas, flores e palha causam bolhas ao sol em bovinos, ovinos, caprinos, porcos e cavalos de pele clara.
  it:
    name: Grano saraceno
    synonyms: [Fraina, Grano nero]
    care: Batte sul tempo le infestanti e allega meglio con arnie vicine. Mietere con tre quarti dei semi bruni, anche se fiorisce ancora; da sovescio, falciare ai primi fiori o si risemina.
    sowing: Seminare a spaglio e rastrellare passato ogni rischio di gelate, in modo che la fioritura eviti il gran caldo.
    soil: Gli si addice leggero, povero e acido; su terra ricca si alletta.
    toxic: Foglie, fiori e paglia provocano vesciche al sole in bovini, pecore, capre, suini e cavalli a pelle chiara.
  tr:
    name: Karabuğday
    synonyms: [Greçka]
    care: Otlardan hızlı büyür, yakında kovan varsa daha çok tane tutar. Çiçek sürse de tanelerin dörtte üçü esmerleşince biçin; yeşil gübreyse tohum dökmeden, ilk çiçekte kesin.
    sowing: Donlar bitince serpip tırmıklayın; çiçeklenmeyi en sıcak günlere denk getirmeyin.
    soil: Hafif, fakir, asitli toprak ona uyar; güçlü tarlada yatar.
    toxic: Yaprak, çiçek ve samanı açık derili sığır, koyun, keçi, domuz ve atlarda güneşte deri yanıklarına yol açar.
  ar:
    name: حنطة سوداء
    synonyms: [قمح أسود]
    care: تسبق الحشائش ويزيد عقدها قرب خلايا النحل. احصدها حين تسمرّ ثلاثة أرباع الحبوب ولو بقي زهر، وكسماد أخضر حشّها أول الإزهار وإلا نثرت بذورها.
    sowing: انثرها وغطها بالمشط بعد زوال الصقيع، في موعد يجنّب الإزهار أشد الحر.
    soil: تناسبها الخفيفة الفقيرة الحامضية، وفي الأرض الغنية ترقد.
    toxic: الأوراق والأزهار والتبن تسبب تقرح الجلد تحت الشمس للأبقار والأغنام والماعز والخنازير والخيل الفاتحة الجلد.
