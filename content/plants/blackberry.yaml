botanical: Rubus fruticosus
family: Rosaceae
group: fruit
life: perennial
part: fruit
sun: full
frost: hardy
waterEveryDays: 7
soilPh: [5.5, 7.0]
spacingCm: 250
weeks:
  plantOut: [-6, 0]
autumnWeeks: [-4, 4]
problems: [grey-mould, cane-blight, rust, fruit-flies]
text:
  en:
    name: Blackberry
    synonyms: [Bramble]
    care: Train this year's canes to one side and the fruiting ones to the other, removing the latter after harvest. Berries are sweetest when they lose their shine and come away at a touch.
    sowing: Bury a cane tip in late summer and move the rooted plant in spring. Thornless varieties are easier to handle.
    soil: Almost any ground, even heavy, though summer moisture makes bigger berries.
  es:
    name: Zarzamora
    synonyms: [Mora, Zarza, Murra]
    care: Guía las cañas nuevas a un lado y las productivas al otro, y elimina estas tras la cosecha. Las moras están más dulces cuando pierden el brillo y se sueltan al tocarlas.
    sowing: Entierra la punta de una caña a finales de verano y trasplántala en primavera. Las variedades sin espinas se manejan mejor.
    soil: Casi cualquiera, incluso pesado, aunque la humedad estival engorda las moras.
  fr:
    name: Mûre
    synonyms: [Ronce, Mûrier des haies, Mûron]
    care: Palissez les cannes de l'année d'un côté et les fructifères de l'autre, à supprimer après récolte. Les mûres sont meilleures quand elles ternissent et se détachent au toucher.
    sowing: Enterrez le bout d'une canne en fin d'été et transplantez au printemps. Les variétés sans épines sont plus maniables.
    soil: Presque tout terrain, même lourd, mais la fraîcheur estivale grossit les fruits.
  de:
    name: Brombeere
    synonyms: []
    care: Junge Ruten zur einen, tragende zur anderen Seite leiten und diese nach der Ernte entfernen. Am süßesten sind die Beeren, wenn sie matt werden und sich bei Berührung lösen.
    sowing: Im Spätsommer eine Rutenspitze eingraben und im Frühjahr bewurzelt versetzen. Stachellose Sorten sind leichter zu pflegen.
    soil: Fast jeder Boden, auch schwerer, doch Sommerfeuchte bringt größere Beeren.
  pt:
    name: Amora-preta
    synonyms: [Amora-silvestre, Silva, Amoreira-preta]
    care: Conduza as hastes novas para um lado e as produtivas para o outro, eliminando estas após a colheita. As amoras ficam mais doces quando perdem o brilho e se soltam ao toque.
    sowing: Enterre a ponta de uma haste no fim do verão e transplante na primavera. Variedades sem espinhos facilitam o trabalho.
    soil: Quase qualquer terra, até pesada, embora a umidade no verão aumente os frutos.
  it:
    name: Mora
    synonyms: [Rovo, Mora di rovo]
    care: Lega i tralci nuovi da un lato e quelli a frutto dall'altro, eliminando questi dopo la raccolta. Le more sono più dolci quando diventano opache e si staccano al tocco.
    sowing: Interra la punta di un tralcio a fine estate e trapiantala in primavera. Le varietà senza spine sono più maneggevoli.
    soil: Quasi ogni terra, anche pesante, ma l'umidità estiva ingrossa le more.
  tr:
    name: Böğürtlen
    synonyms: [Dikensiz böğürtlen]
    care: Yeni sürgünleri bir yana, meyveli olanları öbür yana bağlayın ve meyvelileri hasattan sonra kesin. Taneler matlaşıp dokununca ele geldiğinde en tatlı hâlindedir.
    sowing: Yaz sonunda bir sürgün ucunu toprağa gömün, köklenince ilkbaharda taşıyın. Dikensiz çeşitlerle çalışmak daha kolaydır.
    soil: Ağır olanı dahil hemen her toprak olur, ama yaz nemi taneyi irileştirir.
  ar:
    name: العليق الأسود
    synonyms: [توت شوكي, بلاك بيري, كبوش العليق]
    care: وجّه القصبات الجديدة إلى جهة والمثمرة إلى الأخرى، وأزل المثمرة بعد الجني. أحلى الثمار ما ذهب لمعانه وانفصل بلمسة.
    sowing: ادفن طرف قصبة أواخر الصيف وانقله مجذّرًا في الربيع. الأصناف العديمة الشوك أسهل خدمة.
    soil: أي أرض تقريبًا ولو ثقيلة، غير أن رطوبة الصيف تكبّر الثمار.
