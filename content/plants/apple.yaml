botanical: Malus domestica
family: Rosaceae
group: fruit
life: perennial
part: fruit
sun: full
frost: hardy
waterEveryDays: 10
soilPh: [6.0, 7.0]
spacingCm: 400
weeks:
  plantOut: [-8, -2]
autumnWeeks: [0, 6]
problems: [apple-scab, codling-moth, canker, powdery-mildew, aphids]
text:
  en:
    name: Apple
    synonyms: [Apple tree]
    care: Prune in winter for an open crown, and grow a second variety that flowers at the same time. Thin each cluster to one or two fruitlets, or the tree may crop only every other year.
    sowing: Plant a dormant grafted tree with the union well above ground. Dwarfing rootstocks need a stake for life.
    soil: Deep loam that drains in winter, where no apple tree has stood before.
    toxic: Pips and wilted leaves can release cyanide, and gorging on windfalls causes choke, acidosis or colic in cattle, sheep, goats and horses.
  es:
    name: Manzano
    synonyms: [Manzana, Manzanero]
    care: Poda en invierno para abrir la copa y ten cerca otra variedad que florezca a la vez. Deja uno o dos frutos por ramillete para evitar la vecería.
    sowing: Planta en reposo, con el injerto bien por encima del suelo. Los patrones enanizantes necesitan tutor de por vida.
    soil: Franco, profundo y sin charcos en invierno, donde no haya habido manzanos.
    toxic: Las pepitas y hojas marchitas pueden liberar cianuro, y un atracón de fruta caída causa atragantamiento, acidosis o cólico en vacas, ovejas, cabras y caballos.
  fr:
    name: Pommier
    synonyms: [Pomme]
    care: Taillez en hiver pour aérer la couronne et prévoyez une seconde variété fleurissant en même temps. Ne gardez qu'un ou deux fruits par bouquet pour limiter l'alternance.
    sowing: Plantez pendant le repos, point de greffe bien au-dessus du sol. Un porte-greffe nanifiant reste tuteuré à vie.
    soil: Terre franche et profonde, saine en hiver, n'ayant pas déjà porté de pommier.
    toxic: Pépins et feuilles flétries peuvent libérer du cyanure, et l'excès de pommes tombées provoque obstruction, acidose ou coliques chez bovins, moutons, chèvres et chevaux.
  de:
    name: Apfel
    synonyms: [Apfelbaum]
    care: Im Winter auf eine lichte Krone schneiden und eine gleichzeitig blühende Befruchtersorte dazusetzen. Je Büschel ein bis zwei Früchte lassen, sonst trägt der Baum oft nur jedes zweite Jahr.
    sowing: In der Winterruhe pflanzen, die Veredelungsstelle deutlich über dem Boden. Schwache Unterlagen brauchen zeitlebens einen Pfahl.
    soil: Tiefgründiger Lehm ohne Winternässe, auf dem zuvor kein Apfelbaum stand.
    toxic: Kerne und welkes Laub können Blausäure freisetzen, viel Fallobst führt bei Rindern, Schafen, Ziegen und Pferden zu Schlundverstopfung, Azidose oder Kolik.
  pt:
    name: Macieira
    synonyms: [Maçã]
    care: Pode no inverno para abrir a copa e tenha outra variedade que floresça na mesma época. Deixe um ou dois frutos por cacho para evitar safras alternadas.
    sowing: Plante a muda dormente com o enxerto bem acima do chão. Porta-enxertos ananizantes pedem tutor a vida toda.
    soil: Franco, profundo e drenado no inverno, onde nunca houve macieiras.
    toxic: Sementes e folhas murchas podem liberar cianeto, e o excesso de maçãs caídas causa engasgo, acidose ou cólica em bovinos, ovinos, caprinos e cavalos.
  it:
    name: Melo
    synonyms: [Mela]
    care: Pota in inverno per arieggiare la chioma e affianca una varietà che fiorisca insieme. Lascia uno o due frutticini per mazzetto, altrimenti rischia di produrre ad anni alterni.
    sowing: Pianta durante il riposo, con l'innesto ben sopra il suolo. I portinnesti nanizzanti vogliono un tutore per sempre.
    soil: Di medio impasto, profondo, senza ristagni invernali e mai occupato da altri meli.
    toxic: Semi e foglie appassite possono liberare cianuro, e troppe mele cadute causano ostruzione, acidosi o coliche a bovini, pecore, capre e cavalli.
  tr:
    name: Elma
    synonyms: [Elma ağacı]
    care: Kışın tacı açacak biçimde budayın ve aynı dönemde çiçeklenen ikinci bir çeşit bulundurun. Her hüzmede bir iki meyve bırakın, yoksa ağaç bir yıl verip bir yıl dinlenebilir.
    sowing: Fidanı uyku döneminde, aşı yeri toprağın epey üstünde kalacak şekilde dikin. Bodur anaçlar ömür boyu destek ister.
    soil: Kışın su tutmayan, daha önce elma dikilmemiş derin ve tınlı toprak.
    toxic: Çekirdek ve solmuş yapraklar siyanür açığa çıkarabilir; fazla döküntü elma sığır, koyun, keçi ve atta boğaz tıkanması, asidoz veya sancı yapar.
  ar:
    name: التفاح
    synonyms: [تفاح بلدي]
    care: قلّم شتاءً لفتح قلب الشجرة، وازرع صنفًا ثانيًا يزهر في الوقت نفسه. اترك ثمرة أو اثنتين في كل عنقود كي لا تحمل سنة وتستريح أخرى.
    sowing: اغرس الشتلة وهي ساكنة مع إبقاء موضع التطعيم فوق الأرض بوضوح. الأصول المقزِّمة تحتاج إلى دعامة دائمة.
    soil: طميية عميقة تصرف ماء الشتاء، ولم يسبق أن زُرع فيها تفاح.
    toxic: قد تطلق البذور والأوراق الذابلة السيانيد، والإكثار من الثمار المتساقطة يسبب الغصص أو الحماض أو المغص للأبقار والأغنام والماعز والخيل.
