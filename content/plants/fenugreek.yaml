botanical: Trigonella foenum-graecum
family: Fabaceae
group: herb
life: annual
part: leaf
sun: full
frost: halfHardy
waterEveryDays: 5
harvest: { days: 30, from: sowing }
soilPh: [6.5, 7.5]
spacingCm: 10
depthCm: 1
weeks:
  sow: [-1, 10]
repeatEveryDays: 21
problems: [powdery-mildew, aphids, root-rot, leaf-spot]
text:
  en:
    name: Fenugreek
    synonyms: [Methi]
    care: Cut the young tops for greens before buds make them bitter. For spice, leave some plants uncut for about four months, until the horn-shaped pods turn yellow and dry.
    sowing: Soaked seed is up within days. Sow in place, thickly for leaves and more thinly for pods.
    soil: Well drained and neutral to limy, with little nitrogen, as it fixes its own.
    toxic: Large amounts of green plant can bloat cattle and sheep, and long feeding on the straw has caused lameness and muscle damage.
  es:
    name: Fenogreco
    synonyms: [Alholva]
    care: Corta los brotes como verdura antes de que los botones los amarguen. Para especia, deja algunas plantas sin cortar unos cuatro meses, hasta que las vainas en forma de cuerno se sequen.
    sowing: La semilla remojada nace en días. Siembra de asiento, espeso para hoja y más ralo para grano.
    soil: Drenado, de neutro a calizo y con poco nitrógeno, pues fija el suyo.
    toxic: Mucha planta verde puede timpanizar a vacas y ovejas, y su paja, dada largo tiempo, ha causado cojeras y daño muscular.
  fr:
    name: Fenugrec
    synonyms: [Trigonelle, Sénégrain]
    care: Coupez les jeunes pousses avant que les boutons ne les rendent amères. Pour l'épice, laissez des pieds intacts environ quatre mois, jusqu'à ce que les gousses en corne jaunissent et sèchent.
    sowing: Trempée, la graine lève en quelques jours. Semez en place, dru pour les feuilles, plus clair pour les gousses.
    soil: Drainé, neutre à calcaire, avec peu d'azote puisqu'il fixe le sien.
    toxic: En quantité, la plante verte peut météoriser bovins et moutons, et sa paille donnée longtemps a causé boiteries et lésions musculaires.
  de:
    name: Bockshornklee
    synonyms: [Griechisch Heu]
    care: Junge Spitzen als Gemüse schneiden, bevor die Knospen sie bitter machen. Für das Gewürz einige Pflanzen rund vier Monate stehen lassen, bis die hornförmigen Hülsen gelb und trocken sind.
    sowing: Eingeweichte Saat läuft in wenigen Tagen auf. Direkt säen, für Blätter dicht, für Hülsen weiter.
    soil: Durchlässig, neutral bis kalkhaltig und stickstoffarm, da er sich selbst versorgt.
    toxic: Viel Grünmasse kann Rinder und Schafe aufblähen, und langes Verfüttern des Strohs hat Lahmheit und Muskelschäden verursacht.
  pt:
    name: Feno-grego
    synonyms: [Fenacho, Alforva]
    care: Corte os brotos como verdura antes que os botões os deixem amargos. Para tempero, deixe algumas plantas inteiras uns quatro meses, até as vagens em forma de chifre secarem.
    sowing: A semente demolhada nasce em dias. Semeie no lugar, denso para folhas e mais ralo para vagens.
    soil: Drenado, de neutro a calcário e com pouco nitrogênio, pois fixa o seu.
    toxic: Muita planta verde pode causar timpanismo em bovinos e ovinos, e a palha dada por longo tempo já provocou claudicação e lesão muscular.
  it:
    name: Fieno greco
    synonyms: [Trigonella]
    care: Tagliare le cime giovani prima che i boccioli le rendano amare. Per la spezia lasciare alcune piante intatte circa quattro mesi, finché i baccelli a cornetto ingialliscono e seccano.
    sowing: Il seme ammollato nasce in pochi giorni. Seminare a dimora, fitto per le foglie e più rado per i baccelli.
    soil: Drenato, da neutro a calcareo, con poco azoto perché lo fissa da sé.
    toxic: Molta pianta verde può dare meteorismo a bovini e ovini, e la paglia somministrata a lungo ha causato zoppie e danni muscolari.
  tr:
    name: Çemen otu
    synonyms: [Çemen, Buy otu]
    care: Yeşillik için körpe uçları tomurcuklanıp acılaşmadan kesin. Baharat için bir kısmını, boynuz biçimli baklalar sararıp kuruyana dek dört ay kadar biçmeden bırakın.
    sowing: Islatılmış tohum birkaç günde çıkar. Yaprak için sık, tane için daha seyrek olarak yerine ekin.
    soil: Süzek, nötr ya da kireçli toprak; azotunu kendi bağladığından gübre az yeter.
    toxic: Fazla yeşil ot sığır ve koyunda şişkinlik yapabilir; samanının uzun süre yedirilmesi topallığa ve kas hasarına yol açmıştır.
  ar:
    name: حلبة
    synonyms: [حلبة خضراء, فريقة]
    care: قص القمم الغضة للأكل قبل أن تجعلها البراعم مُرّة. وللحبوب اترك بعض النباتات دون حش نحو أربعة أشهر حتى تصفرّ قرونها وتجف.
    sowing: البذور المنقوعة تنبت في أيام. ازرعها في مكانها، كثيفة للورق وأخف للقرون.
    soil: جيدة الصرف متعادلة إلى كلسية، مع قليل من الآزوت لأنها تثبته بنفسها.
    toxic: الإكثار من النبات الأخضر قد ينفخ الأبقار والأغنام، وطول التغذية على تبنها سبّب عرجًا وتلفًا في العضلات.
