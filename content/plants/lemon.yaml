botanical: Citrus limon
family: Rutaceae
group: fruit
life: perennial
part: fruit
sun: full
frost: halfHardy
waterEveryDays: 6
soilPh: [6.0, 7.0]
spacingCm: 500
weeks:
  plantOut: [2, 10]
problems: [scale-insects, leaf-miners, mealybugs, iron-chlorosis, citrus-greening]
text:
  en:
    name: Lemon
    synonyms: [Lemon tree]
    care: It flowers and fruits almost all year, so feed often and shorten the long, thorny water shoots. Where frost is regular, grow it in a tub and winter it somewhere bright and cool.
    sowing: Set a grafted plant by a sheltered, sunny wall after the frosts. Trees from pips take many years to bear.
    soil: Loose and fertile; in pots use a gritty mix and rainwater.
  es:
    name: Limón
    synonyms: [Limonero, Limón amarillo]
    care: Florece y fructifica casi todo el año, así que abona a menudo y acorta los chupones espinosos. Donde hiela con frecuencia, cultívalo en macetón y guárdalo en un sitio fresco y luminoso.
    sowing: Pon un injerto junto a un muro soleado, pasadas las heladas. De pepita tarda muchos años en producir.
    soil: Suelto y fértil; en maceta, mezcla con gravilla y agua de lluvia.
  fr:
    name: Citronnier
    synonyms: [Citron]
    care: Il fleurit et fructifie presque toute l'année ; fertilisez souvent et raccourcissez les gourmands épineux. Là où il gèle régulièrement, cultivez-le en bac et hivernez-le au frais, à la lumière.
    sowing: Placez un sujet greffé contre un mur ensoleillé après les gelées. Issu de pépin, il tarde des années à produire.
    soil: Meuble et fertile ; en pot, mélange graveleux et eau de pluie.
  de:
    name: Zitrone
    synonyms: [Zitronenbaum]
    care: Sie blüht und fruchtet fast ganzjährig, daher oft düngen und die dornigen Wasserschosse kürzen. Wo es regelmäßig friert, im Kübel halten und hell und kühl überwintern.
    sowing: Eine veredelte Pflanze nach den Frösten vor eine sonnige Mauer setzen. Aus Kernen gezogene tragen erst nach vielen Jahren.
    soil: Locker und nährstoffreich; im Topf eine splittreiche Mischung und Regenwasser verwenden.
  pt:
    name: Limoeiro
    synonyms: [Limão-siciliano, Limão-amarelo, Limão]
    care: Floresce e frutifica quase o ano todo, por isso adube com frequência e encurte os ladrões espinhosos. Onde a geada é comum, cultive em vaso e abrigue em local claro e fresco.
    sowing: Ponha a muda enxertada junto a um muro ensolarado, passadas as geadas. De semente, leva muitos anos para produzir.
    soil: Solto e fértil; em vaso, use mistura com pedrisco e água da chuva.
  it:
    name: Limone
    synonyms: [Pianta di limone]
    care: Fiorisce e fruttifica quasi tutto l'anno, quindi concima spesso e accorcia i succhioni spinosi. Dove gela di frequente, coltivalo in vaso e ricoveralo in un luogo fresco e luminoso.
    sowing: Metti una pianta innestata presso un muro assolato, finite le gelate. Da seme impiega molti anni a produrre.
    soil: Sciolto e fertile; in vaso usa terriccio con lapillo e acqua piovana.
  tr:
    name: Limon
    synonyms: [Yediveren limon]
    care: Neredeyse bütün yıl çiçek ve meyve verdiğinden sık gübreleyin, dikenli oburları kısaltın. Don olan yerlerde büyük saksıda yetiştirip aydınlık ve serin bir yerde kışlatın.
    sowing: Aşılı fidanı donlar geçince güneşli, kuytu bir duvar dibine dikin. Çekirdekten çıkan ağaç yıllarca meyve vermez.
    soil: Gevşek ve verimli olmalı; saksıda çakıllı karışım ve yağmur suyu kullanın.
  ar:
    name: الليمون
    synonyms: [حامض, ليمون أضاليا, قارص]
    care: يزهر ويثمر معظم العام، فسمّده مرارًا وقصّر الأفرع المائية الشائكة. حيث يتكرر الصقيع ازرعه في أصيص كبير وانقله شتاءً إلى مكان مضيء بارد.
    sowing: ضع شتلة مطعّمة قرب جدار مشمس بعد زوال الصقيع. شجرة البذرة تتأخر سنوات طويلة في الإثمار.
    soil: مفككة خصبة، وفي الأصص استعمل خلطة حصوية وماء المطر.
