botanical: Carica papaya
family: Caricaceae
group: fruit
life: perennial
part: fruit
sun: full
frost: tender
waterEveryDays: 4
harvest: { days: 270, from: transplanting }
soilPh: [5.5, 7.0]
spacingCm: 250
depthCm: 1
weeks:
  startIndoors: [-6, -2]
  plantOut: [3, 10]
problems: [mosaic-virus, root-rot, mealybugs, anthracnose, fruit-flies]
text:
  en:
    name: Papaya
    synonyms: [Pawpaw, Papaw]
    care: At first flowering keep one hermaphrodite or female per station, with an occasional male for the females. Pick when yellow streaks appear, and replant every third year as yields fall.
    sowing: Rub the jelly off fresh seed and sow in deep pots. Set three seedlings together, disturbing the roots as little as possible.
    soil: Light, fertile and raised, for the soft stem base rots in puddles.
  es:
    name: Papayo
    synonyms: [Papaya, Lechosa, Fruta bomba, Mamón]
    care: En la primera floración deja una planta hermafrodita o hembra por hoyo, con algún macho para las hembras. Cosecha al asomar vetas amarillas y replanta cada tres años, cuando baja el rendimiento.
    sowing: Quita la gelatina a la semilla fresca y siembra en macetas hondas. Trasplanta de tres en tres sin tocar las raíces.
    soil: Ligero, fértil y elevado, porque el tallo blando se pudre en los charcos.
  fr:
    name: Papayer
    synonyms: [Papaye]
    care: À la première floraison, gardez un pied hermaphrodite ou femelle par trou, et quelques mâles pour les femelles. Cueillez dès les premières stries jaunes et replantez tous les trois ans.
    sowing: Ôtez la gelée des graines fraîches et semez en pots profonds. Repiquez par trois sans déranger les racines.
    soil: Léger, fertile et surélevé, car le collet tendre pourrit dans les flaques.
  de:
    name: Papaya
    synonyms: [Melonenbaum]
    care: Zur ersten Blüte je Pflanzstelle eine zwittrige oder weibliche Pflanze behalten, für weibliche auch einzelne männliche. Bei den ersten gelben Streifen ernten und alle drei Jahre neu pflanzen.
    sowing: Frische Samen von der Gallerte befreien und in tiefe Töpfe säen. Je drei Sämlinge wurzelschonend zusammen auspflanzen.
    soil: Leicht, nahrhaft und erhöht, denn der weiche Stammfuß fault in Pfützen.
  pt:
    name: Mamoeiro
    synonyms: [Mamão, Papaia]
    care: Na primeira florada, deixe uma planta hermafrodita ou fêmea por cova, com algum macho para as fêmeas. Colha ao surgirem listras amarelas e replante a cada três anos, quando a produção cai.
    sowing: Tire a mucilagem da semente fresca e semeie em saquinhos fundos. Plante três mudas por cova sem mexer nas raízes.
    soil: Leve, fértil e elevado, pois o colo macio apodrece em poças.
  it:
    name: Papaya
    synonyms: [Papaia]
    care: Alla prima fioritura tieni una pianta ermafrodita o femmina per buca, con qualche maschio per le femmine. Cogli alle prime striature gialle e ripianta ogni tre anni, quando la resa cala.
    sowing: Togli la gelatina ai semi freschi e semina in vasi profondi. Trapianta a gruppi di tre senza disturbare le radici.
    soil: Leggero, fertile e rialzato, perché il colletto tenero marcisce nelle pozze.
  tr:
    name: Papaya
    synonyms: [Kavun ağacı]
    care: İlk çiçekte her ocakta bir erselik veya dişi bitki, dişiler için de tek tük erkek bırakın. Sarı çizgiler belirince toplayın, verim düştüğünden üç yılda bir yenileyin.
    sowing: Taze tohumun jelini ovup derin saksılara ekin. Kökleri sarsmadan her ocağa üç fide dikin.
    soil: Hafif, verimli ve yükseltilmiş olmalı; yumuşak kök boğazı birikintide çürür.
  ar:
    name: البابايا
    synonyms: [باباظ, فيفاي, عنبرود]
    care: عند أول إزهار أبقِ في كل جورة نبتة خنثى أو أنثى، مع بعض الذكور للإناث. اقطف حين تظهر خطوط صفراء، وجدّد الزراعة كل ثلاث سنوات.
    sowing: افرك الهلام عن البذور الطازجة وازرعها في أصص عميقة. اغرس ثلاث شتلات معًا دون إزعاج الجذور.
    soil: خفيفة خصبة مرتفعة، لأن قاعدة الساق الطرية تتعفن في البرك.
