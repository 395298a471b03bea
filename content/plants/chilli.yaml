botanical: Capsicum annuum
family: Solanaceae
group: vegetable
life: annual
part: fruit
sun: full
frost: tender
waterEveryDays: 3
harvest:
  days: 80
  from: transplanting
soilPh: [6.0, 6.8]
spacingCm: 45
depthCm: 0.6
weeks:
  startIndoors: [-10, -8]
  plantOut: [2, 4]
problems: [aphids, thrips, anthracnose, leaf-curl-virus, spider-mites]
text:
  en:
    name: Chilli
    synonyms: [Chili pepper, Hot pepper]
    care: Keep plants a little dry once fruit has set for fiercer heat, and wear gloves to pick. Cut back and potted, they overwinter indoors and crop earlier the next year.
    sowing: Start early in a propagator; the hottest kinds can take a month to come up.
    soil: Light, quick-draining and only moderately fed, or leaves outgrow the pods.
    toxic: Leaves and stems can poison goats, sheep, cattle and horses, and the pods burn the mouths of mammals.
  es:
    name: Chile
    synonyms: [Ají, Guindilla, Pimiento picante]
    care: Riega algo menos tras el cuajado para que pique más y cosecha con guantes. Podada y en maceta, la planta pasa el invierno a cubierto y produce antes al año siguiente.
    sowing: Siembra temprano en germinador; los tipos más picantes pueden tardar un mes en nacer.
    soil: Ligero, bien drenado y con abono moderado, o dará más hoja que fruto.
    toxic: Hojas y tallos pueden intoxicar a cabras, ovejas, vacas y caballos, y el fruto irrita la boca de los mamíferos.
  fr:
    name: Piment
    synonyms: [Piment fort]
    care: Arrosez moins après la nouaison pour renforcer le piquant et cueillez avec des gants. Rabattu et mis en pot, le pied hiverne à l'intérieur et produit plus tôt l'année suivante.
    sowing: Semez tôt en mini-serre chauffée; les variétés les plus fortes mettent parfois un mois à lever.
    soil: Léger, drainant et modérément fumé, sinon le feuillage l'emporte sur les fruits.
    toxic: Feuilles et tiges peuvent intoxiquer chèvres, moutons, bovins et chevaux, et les fruits brûlent la bouche des mammifères.
  de:
    name: Chili
    synonyms: [Pfefferoni, Peperoncini]
    care: Nach dem Fruchtansatz etwas trockener halten, das steigert die Schärfe, und mit Handschuhen ernten. Zurückgeschnitten überwintert die Pflanze im Topf im Haus und trägt im Folgejahr früher.
    sowing: Zeitig im Zimmergewächshaus aussäen; die schärfsten Sorten brauchen bis zu einem Monat zum Keimen.
    soil: Leicht, durchlässig und mäßig gedüngt, sonst wächst mehr Laub als Frucht.
    toxic: Blätter und Stängel können Ziegen, Schafe, Rinder und Pferde vergiften, die Schoten reizen das Maul von Säugetieren.
  pt:
    name: Pimenta
    synonyms: [Malagueta, Piripíri, Dedo-de-moça]
    care: Regue um pouco menos depois que os frutos vingarem para arderem mais e colha de luvas. Podada e em vaso, a pimenteira passa o inverno abrigada e produz mais cedo no ano seguinte.
    sowing: Semeie cedo em sementeira aquecida; as mais ardidas podem levar um mês para nascer.
    soil: Leve, bem drenado e com pouco adubo, senão dá mais folha que fruto.
    toxic: Folhas e caules podem intoxicar cabras, ovelhas, bovinos e cavalos, e os frutos queimam a boca dos mamíferos.
  it:
    name: Peperoncino
    synonyms: [Diavolicchio]
    care: Dopo l'allegagione bagna un po' meno per aumentare la piccantezza e raccogli con i guanti. Potata e messa in vaso, la pianta sverna in casa e l'anno dopo produce prima.
    sowing: Semina presto in germinatoio; le varietà più piccanti possono impiegare un mese a nascere.
    soil: Leggero, drenante e poco concimato, altrimenti fa più foglie che frutti.
    toxic: Foglie e fusti possono intossicare capre, pecore, bovini e cavalli, e i frutti irritano la bocca dei mammiferi.
  tr:
    name: Acı biber
    synonyms: [Cin biberi, İsot, Arnavut biberi]
    care: Daha acı olması için meyve tuttuktan sonra suyu biraz kısın ve eldivenle toplayın. Budanıp saksıya alınan bitki kışı içeride geçirir, ertesi yıl daha erken ürün verir.
    sowing: Isıtmalı fidelikte erkenden ekin; en acı çeşitlerin çıkışı bir ayı bulabilir.
    soil: Hafif, süzek ve ölçülü gübrelenmiş olmalı, yoksa bitki yaprağa kaçar.
    toxic: Yaprak ve saplar keçi, koyun, sığır ve atları zehirleyebilir; meyvesi memelilerin ağzını yakar.
  ar:
    name: فلفل حار
    synonyms: [شطة, فليفلة حدة, بسباس]
    care: قلل الري بعد العقد لتشتد الحرافة، والبس قفازين عند القطف. إذا قُلِّم النبات ونُقل إلى أصيص أمضى الشتاء في الداخل وأثمر أبكر في العام التالي.
    sowing: ابذر مبكرًا في مشتل مدفأ، فأشد الأصناف حرافة قد يستغرق إنباتها شهرًا.
    soil: تربة خفيفة سريعة الصرف معتدلة التسميد، وإلا غلب الورق على الثمر.
    toxic: قد تسمم الأوراق والسيقان الماعز والأغنام والأبقار والخيول، والقرون تلهب أفواه الثدييات.
