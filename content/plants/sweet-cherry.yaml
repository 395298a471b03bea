botanical: Prunus avium
family: Rosaceae
group: fruit
life: perennial
part: fruit
sun: full
frost: hardy
waterEveryDays: 10
soilPh: [5.8, 6.8]
spacingCm: 500
weeks:
  plantOut: [-8, -2]
autumnWeeks: [0, 6]
problems: [birds, fruit-flies, fruit-splitting, canker, aphids]
text:
  en:
    name: Sweet cherry
    synonyms: [Cherry, Gean]
    care: Net the tree before the fruit colours and water evenly, since a soaking near harvest splits it. Pick with the stalks on, sparing the spurs, and prune straight afterwards.
    sowing: Choose a dwarfing rootstock you can net and plant it dormant, with a compatible partner unless self-fertile.
    soil: Deep and airy; the roots suffocate quickly in wet, compacted ground.
    toxic: Foliage wilting on fallen branches and crushed cherry stones can give ruminants and horses fatal cyanide poisoning.
  es:
    name: Cerezo
    synonyms: [Cereza, Picota]
    care: Cubre con red antes del envero y riega con regularidad, porque un exceso de agua al final raja la fruta. Cosecha con rabillo, sin arrancar los ramilletes, y poda justo después.
    sowing: Elige un patrón enanizante fácil de cubrir y plántalo en reposo, con pareja compatible si no es autofértil.
    soil: Profundo y aireado; las raíces se asfixian pronto en tierra mojada y compacta.
    toxic: El follaje marchito de ramas caídas y los huesos de cereza triturados pueden matar por cianuro a rumiantes y caballos.
  fr:
    name: Cerisier doux
    synonyms: [Cerise, Bigarreau, Guigne]
    care: Posez un filet avant la véraison et arrosez régulièrement, un excès d'eau tardif faisant éclater les fruits. Cueillez avec la queue, sans arracher les bouquets, et taillez aussitôt après.
    sowing: Choisissez un porte-greffe nanifiant, facile à couvrir, et plantez au repos avec un pollinisateur si la variété l'exige.
    soil: Profond et aéré ; les racines s'asphyxient vite en terre tassée et humide.
    toxic: Le feuillage fané des branches tombées et les noyaux de cerise broyés peuvent tuer ruminants et chevaux par le cyanure.
  de:
    name: Süßkirsche
    synonyms: [Kirsche, Herzkirsche, Knorpelkirsche]
    care: Vor dem Farbumschlag einnetzen und gleichmäßig wässern, denn Nässe kurz vor der Ernte lässt die Früchte platzen. Mit Stiel pflücken, das Fruchtholz schonen und gleich danach schneiden.
    sowing: Eine schwache Unterlage wählen, die unters Netz passt, und unbelaubt pflanzen, bei selbstunfruchtbaren Sorten mit passendem Partner.
    soil: Tiefgründig und luftig; in nassem, verdichtetem Boden ersticken die Wurzeln schnell.
    toxic: Welkendes Laub abgebrochener Äste und zerdrückte Kirschkerne können Wiederkäuer und Pferde tödlich mit Blausäure vergiften.
  pt:
    name: Cerejeira
    synonyms: [Cereja, Cereja-doce]
    care: Cubra com rede antes de a fruta corar e regue por igual, pois água demais no fim racha as cerejas. Colha com o cabinho, poupando os esporões, e pode logo depois.
    sowing: Escolha porta-enxerto ananizante, fácil de cobrir, e plante na dormência, com parceira compatível se não for autofértil.
    soil: Profundo e arejado; as raízes sufocam depressa em terra molhada e compactada.
    toxic: A folhagem murcha de galhos caídos e os caroços de cereja triturados podem matar ruminantes e cavalos por cianeto.
  it:
    name: Ciliegio dolce
    synonyms: [Ciliegia, Durone]
    care: Stendi la rete prima dell'invaiatura e irriga con regolarità, perché troppa acqua alla fine spacca i frutti. Raccogli col picciolo, risparmiando i dardi, e pota subito dopo.
    sowing: Scegli un portinnesto nanizzante, facile da coprire, e pianta a riposo con un impollinatore se non è autofertile.
    soil: Profondo e arieggiato; in terra bagnata e compatta le radici soffocano presto.
    toxic: Il fogliame appassito dei rami caduti e i noccioli di ciliegia frantumati possono uccidere per cianuro ruminanti e cavalli.
  tr:
    name: Kiraz
    synonyms: [Kiraz ağacı]
    care: Ben düşmeden ağacı ağla örtün ve düzenli sulayın; hasada yakın bol su meyveyi çatlatır. Buket dalcıklarını koparmadan sapıyla toplayın ve hemen ardından budayın.
    sowing: Ağla örtülebilecek bodur bir anaç seçip uyku döneminde dikin; çeşit kendine verimli değilse uyumlu tozlayıcı ekleyin.
    soil: Derin ve havadar olmalı; ıslak, sıkışmış toprakta kökler çabuk boğulur.
    toxic: Kırılan dallarda solan yapraklar ve ezilmiş kiraz çekirdekleri geviş getirenlerde ve atlarda ölümcül siyanür zehirlenmesi yapabilir.
  ar:
    name: الكرز الحلو
    synonyms: [كرز, حب الملوك, كريز]
    care: غطِّ الشجرة بشبكة قبل تلوّن الثمار وانتظم في الري، فالماء الغزير قرب القطاف يشققها. اقطفها بأعناقها دون كسر الدوابر، وقلّم بعد ذلك مباشرة.
    sowing: اختر أصلًا مقزِّمًا تسهل تغطيته واغرسه ساكنًا، مع ملقِّح متوافق إن لم يكن ذاتي الإخصاب.
    soil: عميقة جيدة التهوية، فالجذور تختنق سريعًا في الأرض المبتلة المتراصة.
    toxic: أوراق الأغصان الساقطة الذابلة ونوى الكرز المسحوق قد تسبب تسممًا قاتلًا بالسيانيد للمجترات والخيل.
