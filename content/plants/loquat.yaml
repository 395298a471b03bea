botanical: Eriobotrya japonica
family: Rosaceae
group: fruit
life: perennial
part: fruit
sun: full
frost: halfHardy
waterEveryDays: 10
soilPh: [5.5, 7.0]
spacingCm: 500
weeks:
  plantOut: [0, 8]
autumnWeeks: [-8, -4]
problems: [fire-blight, fruit-flies, birds, leaf-spot]
text:
  en:
    name: Loquat
    synonyms: [Japanese medlar]
    care: It flowers in autumn and carries its fruit through winter, so a frost the tree survives can still take the crop. Thin each truss to four or five and bag against sunburn.
    sowing: Fresh seed sprouts easily, but a grafted tree planted in mild weather bears years sooner and has more flesh.
    soil: Most drained soils suit its shallow roots, which like mulch and dislike salt.
    toxic: The big seeds and young leaves release cyanide when chewed and can harm ruminants, pigs and poultry.
  es:
    name: Níspero japonés
    synonyms: [Níspero, Nisperero, Míspero]
    care: Florece en otoño y engorda en invierno, así que una helada que el árbol aguanta puede acabar con la cosecha. Deja cuatro o cinco frutos por racimo y embólsalos contra el sol.
    sowing: La semilla fresca nace fácil, pero un injerto plantado con tiempo suave produce años antes y da más pulpa.
    soil: Casi cualquiera que drene; sus raíces someras agradecen acolchado y temen la sal.
    toxic: Las grandes semillas y las hojas tiernas liberan cianuro al masticarse y pueden dañar a rumiantes, cerdos y aves.
  fr:
    name: Néflier du Japon
    synonyms: [Bibacier, Bibasse, Nèfle du Japon]
    care: Il fleurit en automne et porte ses fruits tout l'hiver ; un gel supporté par l'arbre peut donc détruire la récolte. Gardez quatre ou cinq fruits par grappe et ensachez-les.
    sowing: Le noyau frais lève facilement, mais un sujet greffé, planté par temps doux, produit des années plus tôt.
    soil: Tout sol drainé ; ses racines superficielles aiment le paillis et craignent le sel.
    toxic: Les gros pépins et les jeunes feuilles mâchés libèrent du cyanure, nocif aux ruminants, porcs et volailles.
  de:
    name: Japanische Wollmispel
    synonyms: [Loquat, Nespole]
    care: Sie blüht im Herbst und trägt über den Winter, sodass schon ein für den Baum harmloser Frost die Ernte kostet. Je Rispe vier bis fünf Früchte lassen und gegen Sonnenbrand eintüten.
    sowing: Frische Kerne keimen leicht, doch ein bei mildem Wetter gesetzter veredelter Baum trägt Jahre früher.
    soil: Fast jeder durchlässige Boden; die flachen Wurzeln mögen Mulch, aber kein Salz.
    toxic: Die großen Samen und junge Blätter geben zerkaut Blausäure ab und können Wiederkäuern, Schweinen und Geflügel schaden.
  pt:
    name: Nespereira
    synonyms: [Nêspera, Ameixa-amarela, Magnório]
    care: Floresce no outono e carrega os frutos no inverno, por isso uma geada que a árvore suporta pode levar a safra. Deixe quatro ou cinco por cacho e ensaque contra o sol.
    sowing: A semente fresca nasce fácil, mas a muda enxertada, plantada em tempo ameno, produz anos antes e dá mais polpa.
    soil: Quase qualquer um que drene; as raízes rasas gostam de cobertura e temem sal.
    toxic: As sementes grandes e as folhas novas liberam cianeto ao serem mastigadas e podem afetar ruminantes, porcos e aves.
  it:
    name: Nespolo del Giappone
    synonyms: [Nespola, Nespolo giapponese]
    care: Fiorisce in autunno e porta i frutti d'inverno, perciò un gelo innocuo per l'albero può distruggere il raccolto. Lascia quattro o cinque frutti per grappolo e insacchettali contro le scottature.
    sowing: Il seme fresco nasce facilmente, ma una pianta innestata, messa a dimora con tempo mite, produce anni prima.
    soil: Quasi ogni suolo drenato; le radici superficiali amano la pacciamatura e temono il sale.
    toxic: I grossi semi e le foglie giovani, se masticati, liberano cianuro dannoso per ruminanti, maiali e pollame.
  tr:
    name: Yenidünya
    synonyms: [Malta eriği]
    care: Sonbaharda çiçek açıp meyvesini kışın taşıdığından ağacın atlattığı bir don ürünü yok edebilir. Salkımda dört beş meyve bırakın ve güneş yanığına karşı torbalayın.
    sowing: Taze çekirdek kolay çimlenir, ama ılık havada dikilen aşılı fidan yıllar önce ve daha etli meyve verir.
    soil: Süzek toprakların çoğu uyar; yüzlek kökleri malçı sever, tuzu sevmez.
    toxic: İri çekirdekler ve körpe yapraklar çiğnenince siyanür salar; geviş getirenlere, domuzlara ve kanatlılara zarar verebilir.
  ar:
    name: البشملة
    synonyms: [أكي دنيا, إسكدنيا, مزاح, بوصاع]
    care: تزهر خريفًا وتحمل ثمارها شتاءً، فقد يتلف المحصولَ صقيعٌ تتحمله الشجرة. اترك أربع ثمار أو خمسًا في العنقود وكيّسها اتقاءً للسعة الشمس.
    sowing: تنبت البذرة الطازجة بسهولة، لكن الشتلة المطعّمة المغروسة في جو معتدل تثمر قبلها بسنوات.
    soil: تناسبها أغلب الترب المصروفة، وجذورها السطحية تحب التغطية وتكره الملح.
    toxic: تطلق البذور الكبيرة والأوراق الفتية السيانيد عند مضغها، وقد تؤذي المجترات والخنازير والدواجن.
