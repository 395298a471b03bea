botanical: Mangifera indica
family: Anacardiaceae
group: fruit
life: perennial
part: fruit
sun: full
frost: tender
waterEveryDays: 10
soilPh: [5.5, 7.5]
spacingCm: 900
weeks:
  plantOut: [4, 14]
problems: [anthracnose, powdery-mildew, fruit-flies, mealybugs, scale-insects]
text:
  en:
    name: Mango
    synonyms: [Mango tree]
    care: Withhold water for a couple of months before flowering, then resume as the fruit sets. Pick with a short stalk when the shoulders fill out, keeping the burning sap off skin and peel.
    sowing: Plant a grafted tree as the warm rains begin. Only seeds with several embryos reproduce the parent.
    soil: Deep and drained, not too rich, or it makes leaves rather than flowers.
    toxic: Cattle gorging on fallen mangoes risk acidosis, and the stones can choke them.
  es:
    name: Mango
    synonyms: [Manguero, Manga]
    care: Suspende el riego un par de meses antes de la floración y reanúdalo al cuajar. Corta con algo de pedúnculo cuando se llenen los hombros, evitando el látex, que quema piel y cáscara.
    sowing: Planta un injerto al empezar las lluvias cálidas. Solo las semillas con varios embriones repiten a la madre.
    soil: Hondo y drenado, no muy rico, o dará hojas en lugar de flores.
    toxic: Las vacas que se hartan de mangos caídos pueden sufrir acidosis o atragantarse con los huesos.
  fr:
    name: Manguier
    synonyms: [Mangue]
    care: Cessez d'arroser deux mois environ avant la floraison et reprenez à la nouaison. Cueillez avec un bout de pédoncule quand les épaules s'arrondissent, en évitant la sève, qui brûle peau et fruit.
    sowing: Plantez un sujet greffé au début des pluies chaudes. Seuls les noyaux à plusieurs embryons reproduisent le pied mère.
    soil: Profond et drainé, pas trop riche, sinon il feuille sans fleurir.
    toxic: Les bovins qui se gavent de mangues tombées risquent l'acidose et peuvent s'étouffer avec les noyaux.
  de:
    name: Mango
    synonyms: [Mangobaum]
    care: Etwa zwei Monate vor der Blüte trocken halten und ab dem Fruchtansatz wieder wässern. Mit kurzem Stiel ernten, sobald sich die Schultern runden, und den ätzenden Saft von Haut und Schale fernhalten.
    sowing: Veredelte Bäume zu Beginn der warmen Regenzeit setzen. Nur Samen mit mehreren Keimlingen fallen sortenecht.
    soil: Tief und durchlässig, nicht zu fett, sonst gibt es Laub statt Blüten.
    toxic: Rindern drohen bei viel Mangofallobst Pansenazidose und eine Schlundverstopfung durch die Steine.
  pt:
    name: Mangueira
    synonyms: [Manga]
    care: Suspenda a rega uns dois meses antes da florada e retome quando os frutos vingarem. Colha com um pedaço do cabo quando os ombros encherem, evitando o leite, que queima pele e casca.
    sowing: Plante muda enxertada no começo das chuvas quentes. Só sementes com vários embriões repetem a planta-mãe.
    soil: Fundo e drenado, não muito rico, ou dará folhas no lugar de flores.
    toxic: Bovinos que se fartam de mangas caídas podem ter acidose ou engasgar com os caroços.
  it:
    name: Mango
    synonyms: [Albero di mango]
    care: Sospendi l'acqua un paio di mesi prima della fioritura e riprendi all'allegagione. Cogli con un po' di peduncolo quando le spalle si riempiono, evitando il lattice, che brucia pelle e buccia.
    sowing: Pianta un innesto all'inizio della stagione calda e piovosa. Solo i semi poliembrionici riproducono la pianta madre.
    soil: Profondo e drenato, non troppo ricco, o farà foglie anziché fiori.
    toxic: I bovini che si rimpinzano di manghi caduti rischiano l'acidosi e il soffocamento con i noccioli.
  tr:
    name: Mango
    synonyms: [Hint kirazı]
    care: Çiçeklenmeden önce iki ay kadar suyu kesin, meyve tutunca yeniden başlayın. Omuzları dolunca kısa sapla toplayın; yakıcı sütünü cildinize ve kabuğa değdirmeyin.
    sowing: Aşılı fidanı ılık yağmurlar başlarken dikin. Yalnız çok embriyolu çekirdekler ana ağacın aynısını verir.
    soil: Derin ve süzek olsun, fazla kuvvetlisi çiçek yerine yaprak yaptırır.
    toxic: Dökülen mangoları fazla yiyen sığırlarda asidoz görülebilir, çekirdekler de boğazı tıkayabilir.
  ar:
    name: المانجو
    synonyms: [مانجا, منقا, عنبة, همبا]
    care: امنع الري نحو شهرين قبل الإزهار واستأنفه مع العقد. اقطف الثمرة بعنق قصير حين تمتلئ أكتافها، وأبعد عصارتها الحارقة عن الجلد والقشرة.
    sowing: اغرس شتلة مطعّمة مع بدء الدفء والأمطار. البذور المتعددة الأجنة وحدها تعطي مثل الأم.
    soil: عميقة مصروفة غير مفرطة الخصوبة، وإلا أعطت ورقًا بدل الزهر.
    toxic: الأبقار التي تُكثر من المانجو المتساقطة معرضة للحماض وللغصص بالنوى.
