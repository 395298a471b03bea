botanical: Phaseolus vulgaris
family: Fabaceae
group: vegetable
life: annual
part: fruit
sun: full
frost: tender
waterEveryDays: 3
harvest:
  days: 58
  from: sowing
soilPh: [6.0, 7.0]
spacingCm: 10
depthCm: 3.5
weeks:
  sow: [1, 12]
repeatEveryDays: 21
problems: [anthracnose, rust, bacterial-blight, aphids, slugs]
text:
  en:
    name: French bean
    synonyms: [Green bean, Common bean, Snap bean]
    care: Dwarf kinds crop in one quick flush, while climbers need poles but bear for far longer. Pick before the seeds bulge, and stay out of wet rows, where handling spreads disease.
    sowing: Wait for warm ground, as the seed rots in cold mud, and do not let a crust form over it.
    soil: Light, crumbly and free of salt, with compost rather than fresh manure.
    toxic: Raw beans contain a lectin that poisons pigs, poultry, horses and ruminants unless thoroughly boiled.
  es:
    name: Judía
    synonyms: [Frijol, Ejote, Poroto, Habichuela, Alubia]
    care: Las de mata baja producen de golpe; las de enrame piden cañas pero duran mucho más. Recoge antes de que se marque el grano y no toques las plantas mojadas, pues contagias enfermedades.
    sowing: Espera a que la tierra se temple, porque la semilla se pudre en barro frío, y evita la costra.
    soil: Ligero, mullido y sin sales, con compost en vez de estiércol fresco.
    toxic: El grano crudo contiene una lectina que intoxica a cerdos, aves, caballos y rumiantes si no se hierve bien.
  fr:
    name: Haricot
    synonyms: [Haricot vert, Haricot commun]
    care: Les nains donnent d'un coup, les grimpants veulent des rames mais produisent bien plus longtemps. Cueillez avant que le grain marque, jamais sur feuillage mouillé, pour ne pas propager les maladies.
    sowing: Attendez un sol tiède, car la graine pourrit dans la boue froide, et brisez toute croûte avant la levée.
    soil: Léger, grumeleux et non salé, avec du compost plutôt que du fumier frais.
    toxic: Les grains crus renferment une lectine toxique pour porcs, volailles, chevaux et ruminants, que seule une bonne ébullition détruit.
  de:
    name: Gartenbohne
    synonyms: [Buschbohne, Stangenbohne, Fisole]
    care: Buschbohnen tragen in einem Schub, Stangenbohnen brauchen ein Gerüst, liefern aber viel länger. Pflücken, bevor sich die Kerne abzeichnen, und nie im nassen Bestand, das verschleppt Krankheiten.
    sowing: Warmen Boden abwarten, in kalter Nässe fault die Saat, und die Oberfläche nicht verkrusten lassen.
    soil: Leicht, krümelig und salzarm, mit Kompost statt frischem Mist.
    toxic: Rohe Bohnen enthalten Phasin, das Schweine, Geflügel, Pferde und Wiederkäuer vergiftet und erst durch gründliches Kochen zerfällt.
  pt:
    name: Feijão-vagem
    synonyms: [Vagem, Feijão-verde, Feijão]
    care: Os rasteiros produzem de uma vez; os trepadores pedem varas, mas duram bem mais. Colha antes de o grão marcar a vagem e não mexa nas plantas molhadas, para não espalhar doenças.
    sowing: Espere a terra aquecer, pois a semente apodrece na lama fria, e não deixe formar crosta.
    soil: Leve, solto e sem sais, com composto em vez de esterco fresco.
    toxic: O feijão cru tem uma lectina que intoxica porcos, aves, cavalos e ruminantes se não for bem fervido.
  it:
    name: Fagiolino
    synonyms: [Fagiolo, Cornetto, Tegolina]
    care: I nani producono tutto insieme, i rampicanti vogliono canne ma durano molto di più. Raccogli prima che si vedano i semi e mai su piante bagnate, per non diffondere malattie.
    sowing: Aspetta la terra tiepida, perché nel fango freddo il seme marcisce, ed evita che si formi la crosta.
    soil: Leggero, friabile e non salino, con compost anziché letame fresco.
    toxic: I fagioli crudi contengono una lectina che intossica maiali, pollame, cavalli e ruminanti se non sono ben bolliti.
  tr:
    name: Fasulye
    synonyms: [Taze fasulye, Ayşekadın, Barbunya]
    care: Oturak çeşitler ürünü birden verir; sırık çeşitler destek ister ama çok daha uzun sürer. Taneler belirmeden toplayın, hastalık yaymamak için ıslak sıralara girmeyin.
    sowing: Tohum soğuk çamurda çürüdüğünden toprağın ısınmasını bekleyin ve üstünde kaymak bağlamasına izin vermeyin.
    soil: Hafif, ufalanan, tuzsuz toprak; taze gübre yerine kompost verin.
    toxic: Çiğ tanedeki lektin, iyice kaynatılmazsa domuzları, kanatlıları, atları ve geviş getirenleri zehirler.
  ar:
    name: فاصولياء
    synonyms: [فاصوليا خضراء, لوبيا خضراء]
    care: الأصناف القصيرة تثمر دفعة واحدة، والمتسلقة تحتاج أعوادًا لكن عطاءها أطول بكثير. اقطف قبل بروز الحبوب، ولا تعمل بين النباتات المبتلة كي لا تنشر الأمراض.
    sowing: انتظر دفء الأرض لأن البذور تتعفن في الوحل البارد، ولا تدع قشرة تتصلب فوقها.
    soil: تربة خفيفة هشة غير مالحة، تُسمد بالكمبوست لا بالروث الطازج.
    toxic: في الحبوب النيئة لكتين يسمم الخنازير والدواجن والخيول والمجترات ما لم تُغلَ جيدًا.
