text:
  en:
    name: Hyperlipaemia
    signs: A stressed or overweight donkey turns dull and stops eating, or only pretends to eat, as fat floods its blood.
    vet: Lost appetite needs a blood test within hours, because late cases often die.
  es:
    name: Hiperlipemia
    signs: Un burro estresado u obeso se apaga y deja de comer, o solo lo finge, mientras la grasa inunda su sangre.
    vet: La falta de apetito requiere análisis de sangre en horas, porque los casos tardíos suelen morir.
  fr:
    name: Hyperlipémie
    signs: Un âne stressé ou trop gras devient morne et cesse de manger, ou fait semblant, tandis que la graisse envahit son sang.
    vet: La perte d’appétit impose une prise de sang en quelques heures, car les cas tardifs meurent souvent.
  de:
    name: Hyperlipämie
    signs: Ein gestresster oder dicker Esel wird matt und frisst nicht oder nur zum Schein, während Fett sein Blut überschwemmt.
    vet: Appetitverlust erfordert binnen Stunden eine Blutprobe, denn spät erkannte Fälle enden oft tödlich.
  pt:
    name: Hiperlipemia
    signs: O jumento estressado ou obeso fica apático e para de comer, ou só finge, enquanto a gordura inunda o sangue.
    vet: A falta de apetite exige exame de sangue em horas, porque casos tardios costumam morrer.
  it:
    name: Iperlipemia
    signs: Un asino stressato o grasso si spegne e smette di mangiare, o finge soltanto, mentre i grassi invadono il sangue.
    vet: L’inappetenza richiede un prelievo entro poche ore, perché i casi tardivi spesso muoiono.
  tr:
    name: Hiperlipemi
    signs: Stresli veya şişman eşeğin kanı yağla dolar; durgunlaşır, yemez ya da yer gibi yapar.
    vet: İştahsızlık saatler içinde kan tahlili gerektirir; geç kalınanlar çoğu kez ölür.
  ar:
    name: فرط شحوم الدم
    signs: يخمل الحمار المجهد أو السمين ويترك الأكل أو يتظاهر به بينما تغمر الدهون دمه.
    vet: فقد الشهية يستلزم تحليل دم خلال ساعات، فالحالات المتأخرة كثيرًا ما تنفق.
