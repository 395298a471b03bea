botanical: Avena sativa
family: Poaceae
group: grain
life: annual
part: fruit
sun: full
frost: halfHardy
harvest: { days: 110, from: sowing }
soilPh: [5.5, 6.5]
depthCm: 3
weeks:
  sow: [-8, -2]
autumnWeeks: [-7, -3]
problems: [rust, smut, powdery-mildew, aphids]
text:
  en:
    name: Oats
    synonyms: [Oat, Common oat]
    care: Oats love a cool, damp season and shade out most weeds. Mow for hay at the milky stage, or cut for grain while a trace of green remains, before the panicles shed.
    sowing: Sow as early as possible to catch winter moisture; autumn sowings survive only where winters are mild.
    soil: Moisture-holding, even sour or peaty; too much lime locks up the manganese it needs.
    toxic: Green oats and oat hay grown in drought or with heavy nitrogen can hold enough nitrate to kill cattle and sheep.
  es:
    name: Avena
    synonyms: [Avena común, Avena blanca]
    care: Le gusta el tiempo fresco y húmedo, y ahoga casi toda la maleza. Siega para heno en grano lechoso, o para grano cuando aún quede algo de verde, antes de que se desgrane.
    sowing: Siembra cuanto antes para aprovechar la humedad del invierno; en otoño, solo donde el frío sea moderado.
    soil: Fresco, incluso ácido o turboso; el exceso de cal le bloquea el manganeso.
    toxic: La avena verde y su heno, con sequía o mucho nitrógeno, pueden acumular nitratos mortales para vacas y ovejas.
  fr:
    name: Avoine
    synonyms: [Avoine cultivée]
    care: Elle aime les saisons fraîches et humides et étouffe la plupart des adventices. Fauchez en foin au stade laiteux, ou moissonnez avec un reste de vert, avant que les panicules ne s'égrènent.
    sowing: Semez au plus tôt pour profiter de l'eau de l'hiver ; les semis d'automne ne tiennent qu'en climat doux.
    soil: Frais, même acide ou tourbeux ; trop de chaux bloque son manganèse.
    toxic: Après sécheresse ou forte fumure azotée, l'avoine verte et son foin peuvent contenir assez de nitrates pour tuer bovins et moutons.
  de:
    name: Hafer
    synonyms: [Saathafer]
    care: Hafer liebt kühle, feuchte Jahre und unterdrückt das meiste Unkraut. Für Heu in der Milchreife mähen, für Korn mit einem Rest Grün schneiden, bevor die Rispen ausfallen.
    sowing: So früh wie möglich säen, um die Winterfeuchte zu nutzen; Herbstsaaten überstehen nur milde Winter.
    soil: Wasserhaltend, auch sauer oder moorig; zu viel Kalk legt das nötige Mangan fest.
    toxic: Grünhafer und Haferheu können nach Dürre oder viel Stickstoff für Rinder und Schafe tödliche Nitratmengen enthalten.
  pt:
    name: Aveia
    synonyms: [Aveia-branca]
    care: Gosta de tempo fresco e úmido e abafa quase todo o mato. Corte para feno no grão leitoso, ou para grão ainda com um resto de verde, antes que as panículas debulhem.
    sowing: Semeie o mais cedo possível para aproveitar a umidade; no outono, só onde o inverno é ameno.
    soil: Fresco, mesmo ácido ou turfoso; calcário demais bloqueia o manganês de que precisa.
    toxic: A aveia verde e seu feno, com seca ou muito nitrogênio, podem acumular nitrato suficiente para matar bovinos e ovinos.
  it:
    name: Avena
    synonyms: [Biada]
    care: Ama le annate fresche e umide e soffoca gran parte delle infestanti. Falciare per fieno a maturazione lattea, o per granella con un residuo di verde, prima che i panicoli sgranino.
    sowing: Seminare prima possibile per sfruttare l'umidità invernale; le semine autunnali reggono solo inverni miti.
    soil: Fresco, anche acido o torboso; troppa calce blocca il manganese che le serve.
    toxic: L'avena verde e il suo fieno, dopo siccità o molto azoto, possono contenere nitrati letali per bovini e ovini.
  tr:
    name: Yulaf
    synonyms: [Ak yulaf]
    care: Serin, nemli mevsimi sever ve çoğu otu bastırır. Kuru ot için süt olumunda, tane için salkımlar dökülmeden, hafif yeşillik kalmışken biçin.
    sowing: Kış nemini yakalamak için olabildiğince erken ekin; güzlük ekim ancak ılık kışları atlatır.
    soil: Nem tutan, asitli ya da turbalı toprak bile olur; fazla kireç manganı bağlar.
    toxic: Kurakta ya da bol azotla yetişen yeşil yulaf ve otu, sığır ve koyunu öldürecek kadar nitrat biriktirebilir.
  ar:
    name: شوفان
    synonyms: [خرطال, قصيبة]
    care: يحب الموسم البارد الرطب ويغلب معظم الحشائش. حشّه للدريس في الطور اللبني، أو احصده للحب وفيه بقية خضرة قبل أن تنفرط عناقيده.
    sowing: بكّر بزراعته ما استطعت ليستفيد من رطوبة الشتاء؛ وزراعة الخريف لا تنجو إلا في شتاء معتدل.
    soil: حافظة للرطوبة ولو كانت حامضية، وكثرة الجير تحبس عنه المنغنيز.
    toxic: الشوفان الأخضر ودريسه قد يحويان بعد الجفاف أو كثرة الآزوت نترات تكفي لقتل الأبقار والأغنام.
