botanical: Apium graveolens var. rapaceum
family: Apiaceae
group: vegetable
life: annual
part: root
sun: full
frost: halfHardy
waterEveryDays: 3
harvest:
  days: 120
  from: transplanting
soilPh: [6.0, 7.0]
spacingCm: 35
depthCm: 0.2
weeks:
  startIndoors: [-10, -8]
  plantOut: [1, 4]
problems: [leaf-spot, carrot-fly, leaf-miners, slugs, bolting]
text:
  en:
    name: Celeriac
    synonyms: [Celery root]
    care: A marsh plant at heart, it stays small if it ever dries out. Remove only the flagging outer leaves to bare the crown, and let it stand into autumn, when it swells most.
    sowing: Barely cover the dust-fine seed and plant shallowly after cold spells have passed, since chilled seedlings bolt.
    soil: Rich, heavy and moisture-retentive, with plenty of compost and potash.
    toxic: The foliage, especially when diseased, can make pale-skinned cattle, horses and pigs sensitive to sunlight.
  es:
    name: Apionabo
    synonyms: [Apio nabo, Raíz de apio]
    care: Viene de terrenos pantanosos y se queda pequeño si llega a secarse. Quita solo las hojas exteriores caídas para despejar la corona y déjalo hasta el otoño, cuando más engorda.
    sowing: Apenas cubras la diminuta semilla y trasplanta somero pasados los fríos, porque la plántula enfriada se espiga.
    soil: Rico, fuerte y que retenga agua, con abundante compost y potasio.
    toxic: El follaje, sobre todo enfermo, puede volver sensibles al sol a vacas, caballos y cerdos de piel clara.
  fr:
    name: Céleri-rave
    synonyms: [Céleri-boule]
    care: Plante de marais à l'origine, il reste chétif s'il manque d'eau une seule fois. N'ôtez que les feuilles extérieures affaissées et laissez-le en place jusqu'en automne, où il grossit le plus.
    sowing: Couvrez à peine la graine minuscule et plantez peu profond après les froids, qui le feraient monter.
    soil: Riche, lourd et gardant l'eau, bien pourvu en compost et en potasse.
    toxic: Le feuillage, surtout malade, peut rendre sensibles au soleil les bovins, chevaux et porcs à peau claire.
  de:
    name: Knollensellerie
    synonyms: [Sellerie, Zeller]
    care: Als Sumpfpflanze bleibt er klein, wenn er auch nur einmal austrocknet. Nur welke Außenblätter entfernen und bis in den Herbst stehen lassen, dann legt die Knolle am meisten zu.
    sowing: Den feinen Lichtkeimer kaum bedecken und erst nach den Kälteeinbrüchen flach pflanzen, sonst schosst er.
    soil: Nahrhaft, schwer und wasserhaltend, mit viel Kompost und Kalium.
    toxic: Das Laub, vor allem krankes, kann hellhäutige Rinder, Pferde und Schweine lichtempfindlich machen.
  pt:
    name: Aipo-rábano
    synonyms: [Salsão-de-raiz, Aipo-de-cabeça]
    care: Planta de brejo na origem, fica miúdo se chegar a secar. Tire só as folhas externas caídas para descobrir a coroa e deixe até o outono, quando mais engrossa.
    sowing: Mal cubra a semente finíssima e transplante raso depois das friagens, pois muda que passa frio espiga.
    soil: Rico, pesado e que segure água, com bastante composto e potássio.
    toxic: A folhagem, sobretudo doente, pode deixar bovinos, cavalos e porcos de pele clara sensíveis ao sol.
  it:
    name: Sedano rapa
    synonyms: [Sedano di Verona]
    care: Pianta di palude per natura, resta piccolo se soffre la sete anche una volta. Togli solo le foglie esterne afflosciate e lascialo fino all'autunno, quando ingrossa di più.
    sowing: Copri appena il seme finissimo e trapianta poco profondo a freddi finiti, altrimenti monta a seme.
    soil: Ricco, pesante e capace di trattenere acqua, con molto compost e potassio.
    toxic: Il fogliame, specie se malato, può rendere sensibili al sole bovini, cavalli e maiali a pelle chiara.
  tr:
    name: Kök kereviz
    synonyms: [Kereviz]
    care: Aslen bataklık bitkisidir; bir kez susuz kalırsa küçük kalır. Yalnızca yatan dış yaprakları alın ve başın en çok irileştiği güze kadar yerinde bırakın.
    sowing: Toz gibi tohumu çok az örtün; üşüyen fide sapa kalktığından soğuklar geçince yüzlek dikin.
    soil: Bol kompostlu ve potasyumlu, ağır, su tutan verimli toprak.
    toxic: Yaprakları, özellikle hastalıklıysa, açık derili sığır, at ve domuzları güneşe duyarlı kılabilir.
  ar:
    name: كرفس لفتي
    synonyms: [جذر الكرفس]
    care: أصله من المستنقعات، فيبقى صغيرًا إن عطش ولو مرة. أزل الأوراق الخارجية المتدلية فقط، واتركه إلى الخريف حين يبلغ تضخمه أشده.
    sowing: غطِّ بذوره الدقيقة تغطية طفيفة واشتله سطحيًا بعد موجات البرد، فالشتلة التي يصيبها البرد تزهر مبكرًا.
    soil: تربة غنية ثقيلة حافظة للماء، وافرة الكمبوست والبوتاسيوم.
    toxic: أوراقه، ولا سيما المريضة، قد تسبب حساسية للشمس عند الأبقار والخيول والخنازير الفاتحة الجلد.
