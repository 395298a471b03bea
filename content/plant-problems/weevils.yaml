kind: pest
text:
  en:
    name: Weevils
    signs: Snouted beetles notch leaf edges or puncture buds and pods, and their legless grubs feed inside roots, nuts or seeds.
    remedy: Shake the adults onto a sheet, clear fallen fruit and rotate crops; parasitic nematodes reach grubs in the soil. Freeze well-dried seed for a week before storing it airtight.
  es:
    name: Gorgojos y picudos
    signs: Escarabajos con pico muerden el borde de las hojas o pican yemas y vainas, y sus larvas sin patas comen raíces, frutos secos o semillas.
    remedy: Sacude los adultos sobre una lona, retira los frutos caídos y rota; los nematodos beneficiosos alcanzan las larvas del suelo. Congela una semana la semilla bien seca y guárdala hermética.
  fr:
    name: Charançons
    signs: Des coléoptères à rostre échancrent les feuilles ou piquent boutons et gousses, et leurs larves sans pattes rongent racines, fruits à coque ou graines.
    remedy: Secouez les adultes sur un drap, ramassez les fruits tombés et alternez les cultures ; des nématodes auxiliaires atteignent les larves du sol. Congelez une semaine les graines bien sèches avant de les stocker en bocal.
  de:
    name: Rüsselkäfer
    signs: Käfer mit Rüssel kerben Blattränder oder stechen Knospen und Hülsen an, ihre beinlosen Larven fressen in Wurzeln, Nüssen oder Samen.
    remedy: Käfer auf ein Tuch abklopfen, Fallobst räumen und die Kultur wechseln; Nematoden erreichen die Larven im Boden. Gut getrocknete Samen eine Woche einfrieren, dann luftdicht lagern.
  pt:
    name: Gorgulhos e bicudos
    signs: Besouros de bico recortam a borda das folhas ou furam botões e vagens, e suas larvas sem pernas comem raízes, nozes ou sementes.
    remedy: Sacuda os adultos sobre um pano, recolha os frutos caídos e faça rotação; nematoides benéficos atingem as larvas no solo. Congele a semente bem seca por uma semana e guarde em pote vedado.
  it:
    name: Punteruoli e oziorrinchi
    signs: Coleotteri col rostro intaccano i margini fogliari o pungono gemme e baccelli, e le larve senza zampe rodono radici, frutti a guscio o semi.
    remedy: Scuotere gli adulti su un telo, raccogliere i frutti caduti e ruotare le colture; i nematodi utili raggiungono le larve nel suolo. Congelare una settimana il seme ben secco e chiuderlo ermeticamente.
  tr:
    name: Hortumlu böcekler
    signs: Hortumlu erginler yaprak kenarını çentikler, tomurcuk ve baklaları deler; bacaksız larvaları kök, sert kabuklu meyve ya da tohum içinde beslenir.
    remedy: Erginleri çarşafa silkeleyin, dökülen meyveyi toplayın, ekim nöbeti uygulayın; yararlı nematodlar topraktaki larvaya ulaşır. İyi kurumuş tohumu bir hafta dondurup hava almayan kapta saklayın.
  ar:
    name: السوس
    signs: خنافس ذات خرطوم تقرض حواف الأوراق أو تثقب البراعم والقرون، ويرقاتها عديمة الأرجل تتغذى داخل الجذور أو المكسرات أو البذور.
    remedy: انفض الحشرات على مفرش، واجمع الثمار الساقطة، واتبع دورة زراعية؛ والنيماتودا النافعة تصل إلى يرقات التربة. جمّد البذور الجافة أسبوعًا ثم خزّنها في وعاء محكم.
