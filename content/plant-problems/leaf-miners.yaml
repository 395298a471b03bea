kind: pest
text:
  en:
    name: Leaf miners
    signs: Pale winding trails or papery blisters appear inside leaves, each with a tiny larva visible against the light.
    remedy: Squash the larvae in their mines or pick off the leaves, and net new sowings. Sprays seldom reach them and kill the small wasps that do.
  es:
    name: Minadores de hojas
    signs: Dentro de las hojas aparecen galerías claras y sinuosas o ampollas secas, con una larva visible al trasluz.
    remedy: Aplasta las larvas en la galería o quita las hojas, y cubre las siembras con malla. Las pulverizaciones apenas les llegan y matan a las avispitas que las parasitan.
  fr:
    name: Mineuses
    signs: Des galeries claires et sinueuses ou des cloques sèches se forment dans les feuilles, une larve visible à contre-jour.
    remedy: Écrasez les larves dans leurs mines ou ôtez les feuilles, et voilez les semis. Les traitements les atteignent rarement et tuent les microguêpes qui les parasitent.
  de:
    name: Minierfliegen und Miniermotten
    signs: Im Blatt entstehen helle, gewundene Gänge oder papierartige Blasen, in denen gegen das Licht eine Larve zu sehen ist.
    remedy: Die Larven in den Minen zerdrücken oder die Blätter abpflücken und Neusaaten einnetzen. Spritzmittel erreichen sie kaum und töten die nützlichen Schlupfwespen.
  pt:
    name: Larvas-minadoras
    signs: Surgem dentro das folhas trilhas claras e sinuosas ou bolhas secas, com uma larva visível contra a luz.
    remedy: Esmague as larvas nas minas ou retire as folhas, e cubra as semeaduras com tela. Pulverizações quase não as atingem e matam as vespinhas que as parasitam.
  it:
    name: Minatori fogliari
    signs: Dentro le foglie compaiono gallerie chiare e tortuose o vesciche secche, con una larva visibile in controluce.
    remedy: Schiacciare le larve nelle mine o togliere le foglie, e coprire le semine con rete. I trattamenti le raggiungono di rado e uccidono le vespine che le parassitano.
  tr:
    name: Yaprak galeri böcekleri
    signs: Yaprağın içinde soluk, kıvrımlı yollar ya da kâğıtsı kabarcıklar oluşur; ışığa tutunca minik larva görülür.
    remedy: Larvaları galeride ezin ya da yaprakları koparın, yeni ekimleri tülle örtün. İlaç onlara zor ulaşır, üstelik asalak arıcıkları öldürür.
  ar:
    name: صانعات الأنفاق
    signs: مسارات باهتة متعرجة أو بثور ورقية داخل الأوراق، في كل منها يرقة صغيرة تُرى في الضوء.
    remedy: اسحق اليرقات في أنفاقها أو انزع الأوراق، وغط الزرع الجديد بالشبك. الرش قلما يصلها ويقتل الدبابير الصغيرة المتطفلة عليها.
