botanical: Abelmoschus esculentus
family: Malvaceae
group: vegetable
life: annual
part: fruit
sun: full
frost: tender
waterEveryDays: 4
harvest:
  days: 60
  from: sowing
soilPh: [6.0, 7.0]
spacingCm: 40
depthCm: 1.5
weeks:
  startIndoors: [-4, -2]
  plantOut: [2, 4]
  sow: [2, 8]
problems: [aphids, root-knot-nematodes, whitefly, powdery-mildew, fruit-worms]
text:
  en:
    name: Okra
    synonyms: [Lady's fingers, Bhindi, Gumbo]
    care: Cut the pods every other day while their tips still snap, as they turn woody within a week of flowering. Wear long sleeves, because the hairs on the plant make skin itch.
    sowing: Soak the hard seed overnight and sow into thoroughly warm ground, or in deep pots to spare the taproot.
    soil: Takes even heavy clay, provided it drains and bakes warm in summer.
  es:
    name: Okra
    synonyms: [Quimbombó, Ocra, Molondrón]
    care: Corta las vainas cada dos días, mientras la punta se quiebre, porque a la semana de florecer ya son leñosas. Lleva manga larga, ya que la pelusa de la planta pica.
    sowing: Remoja la semilla una noche y siembra en tierra bien caliente, o en maceta honda para respetar la raíz.
    soil: Admite incluso arcilla pesada, siempre que drene y se caliente en verano.
  fr:
    name: Gombo
    synonyms: [Okra, Lalo]
    care: Coupez les capsules tous les deux jours, tant que la pointe casse net, car elles durcissent une semaine après la fleur. Portez des manches longues contre les poils irritants.
    sowing: Trempez les graines une nuit et semez en terre bien chaude, ou en godets profonds pour ménager le pivot.
    soil: Accepte même l'argile lourde, pourvu qu'elle draine et chauffe en été.
  de:
    name: Okra
    synonyms: [Gemüse-Eibisch]
    care: Die Schoten jeden zweiten Tag schneiden, solange die Spitze noch bricht, denn eine Woche nach der Blüte verholzen sie. Lange Ärmel tragen, die Pflanzenhaare jucken.
    sowing: Die harten Samen über Nacht einweichen und in warme Erde oder, der Pfahlwurzel wegen, in tiefe Töpfe legen.
    soil: Verträgt selbst schweren Ton, sofern er abtrocknet und sich gut erwärmt.
  pt:
    name: Quiabo
    synonyms: [Quiabeiro, Quingombó]
    care: Corte os frutos dia sim, dia não, enquanto a ponta ainda estala, pois endurecem uma semana após a flor. Use manga comprida, porque os pelos da planta dão coceira.
    sowing: Deixe a semente de molho uma noite e semeie em terra bem quente, ou em vaso fundo para poupar a raiz.
    soil: Aceita até barro pesado, desde que drene e aqueça no verão.
  it:
    name: Okra
    synonyms: [Gombo]
    care: Taglia le capsule a giorni alterni, finché la punta si spezza, perché a una settimana dal fiore sono già legnose. Indossa maniche lunghe contro la peluria irritante.
    sowing: Ammolla i semi una notte e semina in terra ben calda, o in vasi profondi per rispettare il fittone.
    soil: Tollera anche l'argilla pesante, purché dreni e si scaldi d'estate.
  tr:
    name: Bamya
    synonyms: []
    care: Meyveleri gün aşırı, ucu çıt diye kırılırken toplayın; çiçekten bir hafta sonra kartlaşır. Bitkinin tüyleri kaşındırdığı için uzun kollu giyin ve sabah serininde çalışın.
    sowing: Sert tohumu bir gece ıslatıp iyice ısınmış toprağa ya da kazık kökü için derin saksıya ekin.
    soil: Suyu süzülüyor ve yazın ısınıyorsa ağır killi toprakta bile yetişir.
  ar:
    name: بامية
    synonyms: [باميا, قناوية, ملوخية مغربية]
    care: اقطف القرون يومًا بعد يوم ما دام طرفها ينكسر بسهولة، فهي تتليف بعد أسبوع من الإزهار. البس أكمامًا طويلة لأن زغب النبات يسبب الحكة.
    sowing: انقع البذور الصلبة ليلة وازرعها في أرض دافئة تمامًا، أو في أصص عميقة حفاظًا على الجذر الوتدي.
    soil: تتحمل حتى الطين الثقيل ما دام يصرف ماءه ويسخن صيفًا.
