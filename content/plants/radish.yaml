botanical: Raphanus sativus
family: Brassicaceae
group: vegetable
life: annual
part: root
sun: full
frost: halfHardy
waterEveryDays: 2
harvest:
  days: 26
  from: sowing
soilPh: [6.0, 7.0]
spacingCm: 4
depthCm: 1
weeks:
  sow: [-4, 8]
autumnWeeks: [-8, -4]
repeatEveryDays: 10
problems: [flea-beetles, cabbage-root-fly, slugs, bolting]
text:
  en:
    name: Radish
    synonyms: [Salad radish]
    care: Speed is everything, so water often and give it light shade when days turn hot. Pull as soon as the roots are round, since a week later they are pithy and fiery.
    sowing: Sow a short row at a time between slower crops, spacing the seed, because crowded plants never swell.
    soil: A fine, moist surface layer is enough, even in a window box.
    toxic: Fed in bulk, the tops and seed pods irritate the gut of ruminants and horses with mustard oils.
  es:
    name: Rabanito
    synonyms: [Rábano]
    care: Todo está en la rapidez, así que riega a menudo y dale algo de sombra con calor. Arráncalo en cuanto redondee, porque una semana después está hueco y pica demasiado.
    sowing: Siembra poco cada vez entre cultivos lentos y separa las semillas, pues apretado no engorda.
    soil: Le basta una capa fina y húmeda, aunque sea en jardinera.
    toxic: En gran cantidad, hojas y vainas irritan con sus aceites de mostaza el intestino de rumiantes y caballos.
  fr:
    name: Radis
    synonyms: [Radis de tous les mois]
    care: Tout tient à la vitesse, alors arrosez souvent et ombrez un peu par forte chaleur. Tirez-le dès qu'il est formé, car une semaine plus tard il est creux et piquant.
    sowing: Semez un petit rang à la fois entre des cultures lentes, en espaçant, car serré il ne grossit pas.
    soil: Une couche fine et fraîche lui suffit, même en jardinière.
    toxic: En masse, fanes et siliques irritent l'intestin des ruminants et des chevaux par leurs essences de moutarde.
  de:
    name: Radieschen
    synonyms: [Radies]
    care: Auf Tempo kommt es an, also oft gießen und bei Hitze leicht beschatten. Ziehen, sobald die Knollen rund sind, eine Woche später sind sie pelzig und beißend scharf.
    sowing: Jeweils kurze Reihen zwischen langsame Kulturen säen, mit Abstand, denn zu dicht bilden sich keine Knollen.
    soil: Eine feine, feuchte Krume reicht, sogar im Balkonkasten.
    toxic: In Mengen reizen Laub und Schoten mit ihren Senfölen den Darm von Wiederkäuern und Pferden.
  pt:
    name: Rabanete
    synonyms: []
    care: O segredo é a rapidez, então regue sempre e dê um pouco de sombra no calor. Arranque assim que arredondar, porque uma semana depois está isoporizado e ardido.
    sowing: Semeie pouco de cada vez entre culturas lentas, espaçando as sementes, pois apertado não engrossa.
    soil: Basta uma camada fina e úmida, mesmo em jardineira.
    toxic: Em grande quantidade, folhas e vagens irritam com óleos de mostarda o intestino de ruminantes e cavalos.
  it:
    name: Ravanello
    synonyms: [Rapanello]
    care: Conta la rapidità, quindi bagna spesso e ombreggia un poco quando fa caldo. Coglilo appena è tondo, perché una settimana dopo è spugnoso e troppo piccante.
    sowing: Semina una fila corta alla volta tra colture lente, distanziando i semi, perché fitto non ingrossa.
    soil: Basta uno strato fine e umido, anche in una cassetta.
    toxic: In grandi quantità foglie e silique irritano con gli oli di senape l'intestino di ruminanti e cavalli.
  tr:
    name: Turp
    synonyms: [Fındık turpu, Kırmızı turp]
    care: İşin sırrı hızdır; sık sulayın ve sıcaklarda hafif gölge verin. Yuvarlaklaşır yuvarlaklaşmaz çekin, çünkü bir hafta sonra koflaşır ve acılaşır.
    sowing: Yavaş ürünlerin arasına her seferinde kısa bir sıra ve aralıklı ekin; sık kalırsa baş bağlamaz.
    soil: İnce, nemli bir üst katman yeter; balkon saksısında bile olur.
    toxic: Çok yedirilen yaprak ve tohum kapsüllerindeki hardal yağları geviş getirenlerin ve atların bağırsağını tahriş eder.
  ar:
    name: فجل
    synonyms: [فجل أحمر, رويد]
    care: سرّه في سرعة النمو، فأكثر سقيه وظلّله قليلًا في الحر. اقلعه حالما يستدير، فبعد أسبوع يصير إسفنجيًا لاذعًا.
    sowing: ابذر خطًا قصيرًا كل مرة بين المحاصيل البطيئة وباعد البذور، فالمزدحم لا يكوّن رؤوسًا.
    soil: تكفيه طبقة سطحية ناعمة رطبة ولو في حوض شرفة.
    toxic: الكميات الكبيرة من أوراقه وقرونه تهيج بزيوت الخردل أمعاء المجترات والخيول.
