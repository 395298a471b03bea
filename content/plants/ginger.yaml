botanical: Zingiber officinale
family: Zingiberaceae
group: herb
life: annual
part: root
sun: partial
frost: tender
waterEveryDays: 3
harvest: { days: 240, from: transplanting }
soilPh: [6.0, 6.8]
spacingCm: 20
depthCm: 5
weeks:
  startIndoors: [-10, -6]
  plantOut: [3, 6]
problems: [soft-rot, root-rot, root-knot-nematodes, leaf-spot, stem-borers]
text:
  en:
    name: Ginger
    synonyms: [Root ginger]
    care: Mulch thickly and earth up whenever pink shoot bases show. Take tender young ginger from about five months, or wait for the leaves to yellow for rhizomes that will store.
    sowing: Cut a plump rhizome into pieces with two buds each, let the cuts dry and sprout them somewhere warm.
    soil: Loose and full of compost, in raised beds where water never stands.
  es:
    name: Jengibre
    synonyms: [Kion, Ajengibre]
    care: Acolcha bien y aporca cuando asome la base rosada de los brotes. Saca jengibre tierno desde los cinco meses, o espera a que amarilleen las hojas si quieres guardarlo.
    sowing: Trocea un rizoma grueso dejando dos yemas por pieza, deja secar los cortes y hazlo brotar al calor.
    soil: Suelto y con mucho compost, en camas altas que nunca se encharquen.
  fr:
    name: Gingembre
    synonyms: [Gingembre officinal]
    care: Paillez épais et buttez dès que la base rose des pousses apparaît. Prélevez du gingembre nouveau vers cinq mois, ou attendez le jaunissement des feuilles pour des rhizomes de garde.
    sowing: Coupez un rhizome dodu en morceaux à deux yeux, laissez sécher les plaies et faites germer au chaud.
    soil: Meuble et riche en compost, en planches surélevées où l'eau ne stagne jamais.
  de:
    name: Ingwer
    synonyms: [Ingber, Ingwerwurzel]
    care: Dick mulchen und anhäufeln, sobald die rosa Triebansätze sichtbar werden. Zarten jungen Ingwer ab etwa fünf Monaten ernten oder für lagerfähige Rhizome warten, bis das Laub vergilbt.
    sowing: Ein pralles Rhizom in Stücke mit je zwei Augen schneiden, abtrocknen lassen und warm vortreiben.
    soil: Locker und kompostreich, auf erhöhten Beeten ohne jede Staunässe.
  pt:
    name: Gengibre
    synonyms: [Mangarataia]
    care: Use cobertura morta grossa e faça amontoa quando aparecer a base rosada dos brotos. Colha gengibre tenro a partir dos cinco meses, ou espere as folhas amarelarem para poder armazenar.
    sowing: Corte um rizoma graúdo em pedaços com duas gemas, deixe os cortes secarem e ponha para brotar no calor.
    soil: Solto e com muito composto, em canteiros altos que nunca encharquem.
  it:
    name: Zenzero
    synonyms: [Ginger]
    care: Pacciamare bene e rincalzare quando spunta la base rosa dei getti. Prelevare zenzero novello dal quinto mese, o attendere che le foglie ingialliscano per rizomi da conservare.
    sowing: Tagliare un rizoma turgido in pezzi con due gemme, far asciugare i tagli e mettere a germogliare al caldo.
    soil: Soffice e ricco di compost, in aiuole rialzate senza ristagni.
  tr:
    name: Zencefil
    synonyms: [Kök zencefil]
    care: Kalın malç serin, sürgünlerin pembe dibi göründükçe boğaz doldurun. Körpe zencefili beşinci aydan sonra alın; saklanacak rizom için yaprakların sararmasını bekleyin.
    sowing: Dolgun bir rizomu ikişer gözlü parçalara bölün, kesikleri kurutup sıcak bir yerde filizlendirin.
    soil: Gevşek, bol kompostlu, hiç su tutmayan yüksek yastıklarda yetiştirin.
  ar:
    name: زنجبيل
    synonyms: [جنزبيل, سكنجبير]
    care: غطّ الأرض بطبقة سميكة من القش، وردّم كلما ظهرت قواعد الأفرع الوردية. خذ الزنجبيل الغض بعد نحو خمسة أشهر، أو انتظر اصفرار الأوراق لجذامير تصلح للتخزين.
    sowing: قطّع جذمورًا ممتلئًا قطعًا في كل منها برعمان، ودع الجروح تجف ثم نبّتها في مكان دافئ.
    soil: مفككة غنية بالكمبوست، في أحواض مرتفعة لا يركد فيها الماء.
