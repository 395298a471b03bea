kind: disorder
text:
  en:
    name: Bolting
    signs: A leaf or root crop throws up a flower stalk early and turns bitter or woody.
    remedy: It cannot be reversed, so harvest at once. Next time sow a resistant variety in its proper season and spare seedlings cold snaps, drought and cramped pots.
  es:
    name: Espigado prematuro
    signs: Una hortaliza de hoja o raíz echa el tallo floral antes de tiempo y se vuelve amarga o leñosa.
    remedy: No tiene vuelta atrás, así que cosecha ya. La próxima vez siembra una variedad resistente en su época y evita a las plántulas fríos, sed y macetas estrechas.
  fr:
    name: Montée en graine
    signs: Un légume-feuille ou un légume-racine émet trop tôt sa hampe florale et devient amer ou fibreux.
    remedy: C'est irréversible, récoltez donc aussitôt. Semez ensuite une variété résistante à la bonne saison et épargnez aux plants coups de froid, soif et godets trop étroits.
  de:
    name: Schossen
    signs: Blatt- oder Wurzelgemüse treibt vorzeitig einen Blütenstängel und wird bitter oder holzig.
    remedy: Umkehren lässt es sich nicht, daher sofort ernten. Künftig schossfeste Sorten zur passenden Zeit säen und Sämlingen Kälteeinbrüche, Durst und enge Töpfe ersparen.
  pt:
    name: Pendoamento precoce
    signs: Uma hortaliça de folha ou raiz solta a haste floral antes do tempo e fica amarga ou lenhosa.
    remedy: Não há como reverter, então colha já. Da próxima vez semeie variedade resistente na época certa e poupe as mudas de frio, sede e vasos apertados.
  it:
    name: Prefioritura
    signs: Un ortaggio da foglia o da radice emette in anticipo lo stelo fiorale e diventa amaro o legnoso.
    remedy: Non si torna indietro, quindi raccogliere subito. In seguito seminare varietà resistenti nella stagione giusta ed evitare alle piantine freddo, sete e vasetti stretti.
  tr:
    name: Sapa kalkma
    signs: Yaprağı ya da kökü yenen sebze vaktinden önce çiçek sapı çıkarır, acılaşır ya da odunlaşır.
    remedy: Geri dönüşü yoktur, hemen hasat edin. Bir dahaki sefere dayanıklı çeşidi mevsiminde ekin; fideleri ani soğuktan, susuzluktan ve dar kaptan koruyun.
  ar:
    name: الإزهار المبكر
    signs: يطلق محصول ورقي أو جذري شمراخًا زهريًا قبل أوانه فيصير مرًّا أو متخشبًا.
    remedy: لا رجعة فيه فاحصد فورًا. في المرة القادمة ازرع صنفًا مقاومًا في موسمه، وجنّب الشتلات موجات البرد والعطش وضيق الأصص.
