botanical: Arachis hypogaea
family: Fabaceae
group: vegetable
life: annual
part: fruit
sun: full
frost: tender
waterEveryDays: 6
harvest:
  days: 130
  from: sowing
soilPh: [5.8, 6.5]
spacingCm: 18
depthCm: 4
weeks:
  startIndoors: [-4, -2]
  plantOut: [2, 4]
  sow: [2, 5]
problems: [leaf-spot, rust, root-rot, thrips, rodents]
text:
  en:
    name: Peanut
    synonyms: [Groundnut, Monkey nut]
    care: Keep the surface loose until flowering, then stop hoeing while the pegs bury themselves to form pods. Lift when the shells darken inside, and dry the plants upside down without delay.
    sowing: Shell raw nuts just before sowing, keeping their papery skins whole, and set them in well-warmed ground.
    soil: Loose sand with calcium near the surface, without which the shells stay empty.
    toxic: Mouldy nuts, cake or haulm carry aflatoxin, which damages the liver of poultry, pigs and cattle and passes into milk.
  es:
    name: Cacahuete
    synonyms: [Maní, Cacahuate]
    care: Mantén la superficie suelta hasta la floración y deja de escardar cuando los clavos se entierren para formar vainas. Arranca al oscurecerse la cáscara por dentro y seca enseguida las matas boca abajo.
    sowing: Desgrana los frutos crudos justo antes de sembrar, sin romper la piel, y ponlos en tierra bien templada.
    soil: Arena suelta con calcio en superficie; sin él, las vainas quedan vanas.
    toxic: El grano, la torta o la paja con moho llevan aflatoxina, que daña el hígado de aves, cerdos y vacas y pasa a la leche.
  fr:
    name: Arachide
    synonyms: [Cacahuète]
    care: Gardez la surface meuble jusqu'à la floraison, puis cessez de biner quand les gynophores s'enterrent pour former les gousses. Arrachez quand l'intérieur des coques fonce et séchez aussitôt les pieds retournés.
    sowing: Décortiquez les graines crues juste avant le semis, sans abîmer leur pellicule, et mettez-les en terre bien réchauffée.
    soil: Sable meuble pourvu de calcium en surface, faute de quoi les coques restent vides.
    toxic: Graines, tourteaux ou fanes moisis portent l'aflatoxine, qui atteint le foie des volailles, porcs et bovins et passe dans le lait.
  de:
    name: Erdnuss
    synonyms: [Aschantinuss, Spanisches Nüssli]
    care: Die Oberfläche bis zur Blüte locker halten und nicht mehr hacken, sobald sich die Fruchtstiele eingraben. Roden, wenn die Schalen innen dunkel werden, und die Pflanzen sofort kopfüber trocknen.
    sowing: Rohe Kerne erst kurz vor der Saat auslösen, das Häutchen schonen und in gut erwärmte Erde legen.
    soil: Lockerer Sand mit Kalzium in der Krume, sonst bleiben die Hülsen leer.
    toxic: Schimmlige Nüsse, Presskuchen oder Kraut enthalten Aflatoxin, das die Leber von Geflügel, Schweinen und Rindern schädigt und in die Milch übergeht.
  pt:
    name: Amendoim
    synonyms: [Mendubi, Alcagoita, Jinguba]
    care: Mantenha a superfície fofa até a florada e pare de capinar quando os esporões se enterrarem para formar as vagens. Arranque quando a casca escurecer por dentro e seque logo as plantas viradas.
    sowing: Descasque os grãos crus só na hora de semear, sem ferir a película, e ponha em terra bem aquecida.
    soil: Areia solta com cálcio na superfície; sem ele as vagens ficam chochas.
    toxic: Grãos, torta ou rama mofados têm aflatoxina, que lesa o fígado de aves, porcos e bovinos e passa para o leite.
  it:
    name: Arachide
    synonyms: [Nocciolina americana, Spagnoletta]
    care: Tieni soffice la superficie fino alla fioritura, poi smetti di zappare mentre i peduncoli si interrano per formare i baccelli. Estirpa quando i gusci scuriscono dentro e asciuga subito le piante capovolte.
    sowing: Sguscia i semi crudi appena prima di seminare, senza rompere la pellicina, e mettili in terra ben riscaldata.
    soil: Sabbia sciolta con calcio in superficie, senza il quale i gusci restano vuoti.
    toxic: Semi, panelli o paglia ammuffiti portano aflatossina, che danneggia il fegato di pollame, maiali e bovini e passa nel latte.
  tr:
    name: Yer fıstığı
    synonyms: [Osmaniye fıstığı]
    care: Çiçeklenmeye kadar yüzeyi gevşek tutun; iğneler kapsül bağlamak için toprağa girerken çapayı bırakın. Kabuğun içi koyulaşınca sökün ve bitkileri hemen ters çevirip kurutun.
    sowing: Çiğ fıstıkları ekimden hemen önce, zarını zedelemeden ayıklayın ve iyi ısınmış toprağa ekin.
    soil: Üst katında kalsiyum bulunan gevşek kum; kalsiyum yoksa kabuklar boş kalır.
    toxic: Küflü tane, küspe ve saptaki aflatoksin kanatlı, domuz ve sığırların karaciğerini bozar, süte de geçer.
  ar:
    name: فول سوداني
    synonyms: [فستق عبيد, كاوكاو, فستق حقلي]
    care: أبقِ سطح التربة مفككًا حتى الإزهار، ثم أوقف العزق حين تنغرس المهاميز لتكوّن القرون. اقلعه حين يدكن باطن القشرة، وجفف النباتات مقلوبة دون تأخير.
    sowing: قشّر الحبوب النيئة قبيل الزراعة دون خدش غلافها الرقيق، وضعها في أرض دافئة.
    soil: رمل مفكك في سطحه كالسيوم، وبدونه تبقى القرون فارغة.
    toxic: الحبوب والكسب والعروش المتعفنة تحمل الأفلاتوكسين الذي يتلف كبد الدواجن والخنازير والأبقار وينتقل إلى الحليب.
