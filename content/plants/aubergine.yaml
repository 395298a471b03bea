botanical: Solanum melongena
family: Solanaceae
group: vegetable
life: annual
part: fruit
sun: full
frost: tender
waterEveryDays: 2
harvest:
  days: 75
  from: transplanting
soilPh: [5.5, 6.8]
spacingCm: 60
depthCm: 0.6
weeks:
  startIndoors: [-10, -8]
  plantOut: [2, 4]
problems: [verticillium-wilt, spider-mites, flea-beetles, colorado-beetle, whitefly]
text:
  en:
    name: Aubergine
    synonyms: [Eggplant, Brinjal]
    care: In short summers allow only five or six fruits a plant, and check under the leaves for mites. Cut while the skin is glossy, for dull fruit is seedy and bitter.
    sowing: Sow in heat, pot on before the roots circle and plant out last of all, in the most sheltered spot.
    soil: Deep, well-manured and warm; choose grafted plants where wilt lingers in the ground.
    toxic: Solanine-like compounds in the leaves and stems are poisonous to grazing animals, pigs, rabbits and hens.
  es:
    name: Berenjena
    synonyms: []
    care: Con veranos cortos deja solo cinco o seis frutos por mata y busca araña roja bajo las hojas. Corta con la piel brillante, porque la berenjena mate amarga y se llena de semillas.
    sowing: Siembra con calor, cambia de maceta a tiempo y plántala la última, en el rincón más abrigado.
    soil: Hondo, cálido y bien estercolado; usa planta injertada donde haya marchitez.
    toxic: Los compuestos afines a la solanina de hojas y tallos envenenan al ganado, cerdos, conejos y gallinas.
  fr:
    name: Aubergine
    synonyms: [Bringelle]
    care: Si l'été est court, ne gardez que cinq ou six fruits par pied et guettez les acariens sous les feuilles. Coupez quand la peau brille, car terne, le fruit devient amer et plein de graines.
    sowing: Semez à chaud, rempotez avant que les racines tournent et plantez en dernier, au coin le plus abrité.
    soil: Profond, chaud et bien fumé; préférez des plants greffés là où sévit la verticilliose.
    toxic: Des composés proches de la solanine rendent feuilles et tiges toxiques pour le bétail, les porcs, lapins et poules.
  de:
    name: Aubergine
    synonyms: [Melanzani, Eierfrucht]
    care: In kurzen Sommern nur fünf bis sechs Früchte je Pflanze belassen und die Blattunterseiten auf Milben prüfen. Schneiden, solange die Schale glänzt, denn matte Früchte sind kernig und bitter.
    sowing: Sehr warm aussäen, rechtzeitig umtopfen und als Letzte an den geschütztesten Platz setzen.
    soil: Tief, warm und gut mit Mist versorgt; bei Welke im Boden veredelte Pflanzen wählen.
    toxic: Solaninähnliche Stoffe in Blättern und Stängeln sind für Weidetiere, Schweine, Kaninchen und Hühner giftig.
  pt:
    name: Berinjela
    synonyms: [Beringela]
    care: Onde o verão é curto, deixe só cinco ou seis frutos por pé e procure ácaros sob as folhas. Corte com a casca brilhante, pois a berinjela fosca amarga e se enche de sementes.
    sowing: Semeie no calor, troque de vaso antes de as raízes enovelarem e plante por último, no canto mais abrigado.
    soil: Fundo, quente e bem estercado; use mudas enxertadas onde houver murcha.
    toxic: Compostos parecidos com a solanina tornam folhas e caules tóxicos para gado, porcos, coelhos e galinhas.
  it:
    name: Melanzana
    synonyms: []
    care: Dove l'estate è breve lascia solo cinque o sei frutti per pianta e cerca il ragnetto sotto le foglie. Taglia finché la buccia è lucida, perché da opaca è amara e piena di semi.
    sowing: Semina al caldo, rinvasa per tempo e trapianta per ultima, nell'angolo più riparato.
    soil: Profondo, caldo e ben letamato; scegli piante innestate dove c'è verticillosi.
    toxic: Sostanze simili alla solanina rendono foglie e fusti velenosi per animali al pascolo, maiali, conigli e galline.
  tr:
    name: Patlıcan
    synonyms: [Balcan, Badılcan]
    care: Yazı kısa yerlerde bitki başına beş altı meyve bırakın ve yaprak altında kırmızı örümcek arayın. Kabuk parlakken kesin; matlaşan patlıcan çekirdeklenir ve acır.
    sowing: Sıcakta ekin, kökler dolanmadan şaşırtın ve en son, en kuytu yere dikin.
    soil: Derin, sıcak, bol gübreli toprak; solgunluk bulaşık yerde aşılı fide seçin.
    toxic: Yaprak ve saplardaki solanin benzeri maddeler otlayan hayvanlar, domuzlar, tavşanlar ve tavuklar için zehirlidir.
  ar:
    name: باذنجان
    synonyms: [بيتنجان, بتنجان, دنجال, بيذجان]
    care: حيث يقصر الصيف اترك خمس ثمار أو ستًا على النبتة وتفقد العناكب تحت الأوراق. اقطف والقشرة لامعة، فالثمرة الباهتة مُرّة كثيرة البذور.
    sowing: ابذر في الدفء وانقل الشتلة قبل التفاف جذورها، واغرسها آخر الخضار في أكثر المواضع حماية.
    soil: تربة عميقة دافئة جيدة التسميد، واختر شتلات مطعّمة حيث ينتشر الذبول.
    toxic: مركبات شبيهة بالسولانين تجعل الأوراق والسيقان سامة لحيوانات الرعي والخنازير والأرانب والدجاج.
