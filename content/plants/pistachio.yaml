botanical: Pistacia vera
family: Anacardiaceae
group: nut
life: perennial
part: fruit
sun: full
frost: hardy
waterEveryDays: 21
soilPh: [7.0, 8.0]
spacingCm: 600
weeks:
  plantOut: [-6, 0]
autumnWeeks: [0, 5]
problems: [verticillium-wilt, stink-bugs, leaf-spot, fruit-worms]
text:
  en:
    name: Pistachio
    synonyms: [Pistachio nut]
    care: It needs cold winters and long, dry summers, and naturally crops heavily every second year. Harvest when the hull slips off, and hull and dry within a day to prevent toxic moulds.
    sowing: Plant pot-grown budded trees with one male upwind of every eight to ten females. Expect to wait six years or more.
    soil: Deep, dry and limy; stones and some salt are tolerated, dampness is not.
    toxic: Mouldy nuts and hulls can carry aflatoxin, which damages the liver of poultry, pigs and ruminants and passes into milk.
  es:
    name: Pistachero
    synonyms: [Pistacho, Alfóncigo, Pistache]
    care: Necesita inviernos fríos y veranos largos y secos, y es vecero por naturaleza. Cosecha cuando se suelte el pellejo, y pela y seca en un día para evitar mohos tóxicos.
    sowing: Planta injertos en maceta, con un macho a barlovento por cada ocho o diez hembras. Tarda seis años o más.
    soil: Profundo, seco y calizo; tolera piedras y algo de sal, pero no la humedad.
    toxic: Frutos y pellejos mohosos pueden llevar aflatoxina, que daña el hígado de aves, cerdos y rumiantes y pasa a la leche.
  fr:
    name: Pistachier
    synonyms: [Pistache]
    care: Il demande des hivers froids et de longs étés secs, et alterne naturellement. Récoltez quand l'enveloppe glisse sous le doigt, puis écalez et séchez dans la journée contre les moisissures toxiques.
    sowing: Plantez des sujets greffés en pot, un mâle au vent pour huit à dix femelles. Comptez six ans au moins.
    soil: Profond, sec et calcaire ; il tolère cailloux et sel modéré, pas l'humidité.
    toxic: Fruits et enveloppes moisis peuvent porter de l'aflatoxine, qui atteint le foie des volailles, porcs et ruminants et passe dans le lait.
  de:
    name: Pistazie
    synonyms: [Pistazienbaum]
    care: Sie braucht kalte Winter und lange, trockene Sommer und trägt von Natur aus jedes zweite Jahr stark. Ernten, wenn sich die Hülle löst, und gegen giftigen Schimmel binnen eines Tages schälen und trocknen.
    sowing: Veredelte Topfpflanzen setzen, auf acht bis zehn weibliche eine männliche an der Windseite. Erträge kommen frühestens nach sechs Jahren.
    soil: Tief, trocken und kalkhaltig; Steine und etwas Salz stören nicht, Nässe schon.
    toxic: Schimmlige Nüsse und Hüllen können Aflatoxin enthalten, das bei Geflügel, Schweinen und Wiederkäuern die Leber schädigt und in die Milch übergeht.
  pt:
    name: Pistache
    synonyms: [Pistácio, Pistacheiro, Pistacho]
    care: Precisa de invernos frios e verões longos e secos, e alterna safras por natureza. Colha quando a pele se soltar, e descasque e seque em um dia para evitar mofos tóxicos.
    sowing: Plante mudas enxertadas, com um macho do lado do vento para oito a dez fêmeas. Leva seis anos ou mais.
    soil: Profundo, seco e calcário; tolera pedras e algum sal, mas não umidade.
    toxic: Frutos e cascas mofados podem ter aflatoxina, que lesa o fígado de aves, porcos e ruminantes e passa para o leite.
  it:
    name: Pistacchio
    synonyms: [Fastuca]
    care: Richiede inverni freddi ed estati lunghe e secche, e per natura produce ad anni alterni. Raccogli quando il mallo si sfila, poi smalla e asciuga in giornata contro le muffe tossiche.
    sowing: Pianta innesti in vaso, con un maschio sopravento ogni otto o dieci femmine. Servono almeno sei anni per raccogliere.
    soil: Profondo, asciutto e calcareo; tollera sassi e un po' di sale, non l'umidità.
    toxic: Frutti e malli ammuffiti possono contenere aflatossina, che danneggia il fegato di pollame, maiali e ruminanti e passa nel latte.
  tr:
    name: Antep fıstığı
    synonyms: [Şam fıstığı, Siirt fıstığı]
    care: Soğuk kış, uzun ve kurak yaz ister; doğası gereği iki yılda bir bol verir. Dış kabuk sıyrılınca toplayın, zehirli küf oluşmaması için bir gün içinde kavlatıp kurutun.
    sowing: Tüplü aşılı fidanları, sekiz on dişiye rüzgârın geldiği yanda bir erkek gelecek şekilde dikin. İlk ürün en erken altı yılda alınır.
    soil: Derin, kuru ve kireçli toprak; taşa ve biraz tuza dayanır, rutubete dayanmaz.
    toxic: Küflü fıstık ve kabuklardaki aflatoksin kanatlıların, domuzların ve geviş getirenlerin karaciğerini bozabilir ve süte geçer.
  ar:
    name: الفستق الحلبي
    synonyms: [فستق, فزدق, بيسطاش]
    care: يحتاج إلى شتاء بارد وصيف طويل جاف، والمعاومة من طبعه. اقطف حين تنزلق القشرة الخارجية، وقشّر وجفّف خلال يوم لمنع الأعفان السامة.
    sowing: اغرس شتلات مطعّمة مع ذكر في جهة الريح لكل ثماني إناث إلى عشر. انتظر ست سنوات أو أكثر.
    soil: عميقة جافة كلسية، يتحمل الحجارة وبعض الملح ولا يتحمل الرطوبة.
    toxic: قد تحمل الثمار والقشور المتعفنة الأفلاتوكسين الذي يتلف كبد الدواجن والخنازير والمجترات وينتقل إلى الحليب.
