botanical: Brassica rapa subsp. chinensis
family: Brassicaceae
group: vegetable
life: annual
part: leaf
sun: partial
frost: halfHardy
waterEveryDays: 2
harvest:
  days: 45
  from: sowing
soilPh: [6, 7.2]
spacingCm: 20
depthCm: 1
weeks:
  sow: [-1, 3]
autumnWeeks: [-10, -6]
repeatEveryDays: 14
problems: [flea-beetles, slugs, bolting]
text:
  en:
    name: Pak choi
    synonyms: [Bok choy]
    care: Cut in the cool of the morning, when the spoon-shaped stalks are crispest. A stump left in the ground gives a second flush.
    sowing: Sow where it is to stay, and eat the thinnings as salad.
    soil: Damp and fertile near the surface, where all its roots are.
  es:
    name: Pak choi
    synonyms: [Bok choy]
    care: Corta con el fresco de la mañana, cuando las pencas están más crujientes. El tocón que queda da un segundo rebrote.
    sowing: Siembra de asiento y aprovecha el aclareo en ensalada.
    soil: Húmedo y fértil en superficie, donde tiene todas las raíces.
  fr:
    name: Pak-choï
    synonyms: [Bok choy]
    care: Coupez à la fraîche, quand ses côtes en cuillère sont le plus croquantes. Le trognon laissé en terre donne une seconde pousse.
    sowing: Semez en place et mangez les éclaircissages en salade.
    soil: Frais et fertile en surface, où se tiennent toutes ses racines.
  de:
    name: Pak Choi
    synonyms: [Senfkohl]
    care: In der Morgenkühle schneiden, wenn die löffelförmigen Stiele am knackigsten sind. Ein stehen gelassener Strunk treibt noch einmal aus.
    sowing: Direkt säen und das Ausgedünnte als Salat essen.
    soil: Feucht und nahrhaft in der obersten Schicht, wo alle Wurzeln sitzen.
  pt:
    name: Pak choi
    synonyms: [Bok choy, Couve-pak-choi]
    care: Corte no frescor da manhã, quando os talos estão mais crocantes. O toco deixado na terra dá uma segunda brotação.
    sowing: Semeie no lugar definitivo e coma o desbaste em salada.
    soil: Úmido e fértil na superfície, onde ficam todas as raízes.
  it:
    name: Pak choi
    synonyms: [Bok choy]
    care: Taglia col fresco del mattino, quando le coste a cucchiaio sono più croccanti. Il torsolo lasciato in terra ricaccia una seconda volta.
    sowing: Semina a dimora e mangia in insalata le piantine diradate.
    soil: Umido e fertile in superficie, dove stanno tutte le radici.
  tr:
    name: Pak çoy
    synonyms: [Bok choy]
    care: Kaşık biçimli sapların en gevrek olduğu sabah serinliğinde kesin. Toprakta kalan dip ikinci kez sürer.
    sowing: Yerine ekin, seyrelttiklerinizi salatada kullanın.
    soil: Bütün köklerinin bulunduğu üst katmanı nemli ve verimli toprak.
  ar:
    name: باك تشوي
    synonyms: [بوك تشوي]
    care: يُقطع في برودة الصباح حين تكون أعناقه أشد قرمشة. والعقب المتروك في الأرض يعطي نموًا ثانيًا.
    sowing: يُبذر في مكانه الدائم، وتؤكل نباتات الخف في السلطة.
    soil: تربة رطبة خصبة عند السطح حيث جذوره كلها.
