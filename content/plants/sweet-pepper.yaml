botanical: Capsicum annuum
family: Solanaceae
group: vegetable
life: annual
part: fruit
sun: full
frost: tender
waterEveryDays: 2
harvest:
  days: 70
  from: transplanting
soilPh: [6.0, 6.8]
spacingCm: 45
depthCm: 0.6
weeks:
  startIndoors: [-10, -8]
  plantOut: [2, 4]
problems: [aphids, blossom-end-rot, root-rot, thrips, mosaic-virus]
text:
  en:
    name: Sweet pepper
    synonyms: [Bell pepper, Capsicum]
    care: Remove the first flower in the fork and prop the brittle branches before they are laden. Cutting peppers green brings more of them, while full colour takes several weeks longer.
    sowing: Give the slow seed steady bottom heat and wait for mild nights to transplant, as chilled plants stall.
    soil: Warm, fertile loam that holds moisture yet never puddles round the stem.
    toxic: The foliage carries nightshade alkaloids that upset ruminants, horses, rabbits and poultry; ripe peppers are safe.
  es:
    name: Pimiento
    synonyms: [Morrón, Pimentón, Chile dulce]
    care: Quita la primera flor de la cruz y sujeta las ramas, que se quiebran con la carga. Cosechar en verde da más pimientos; el color pleno tarda varias semanas más.
    sowing: La semilla es lenta y pide cama caliente; trasplanta con noches templadas, porque el frío frena la planta.
    soil: Franco, cálido y fértil, húmedo pero sin charcos junto al cuello.
    toxic: El follaje lleva alcaloides que indisponen a rumiantes, caballos, conejos y aves; el pimiento maduro es inocuo.
  fr:
    name: Poivron
    synonyms: [Piment doux]
    care: Supprimez la première fleur à la fourche et soutenez les branches, très cassantes. Cueillir vert donne davantage de poivrons, tandis que la pleine couleur demande plusieurs semaines de plus.
    sowing: La levée est lente et réclame une chaleur de fond; attendez des nuits douces, car le froid bloque les plants.
    soil: Sol chaud, fertile et frais, sans eau stagnante au collet.
    toxic: Le feuillage contient des alcaloïdes nocifs aux ruminants, chevaux, lapins et volailles; le poivron mûr est sans danger.
  de:
    name: Paprika
    synonyms: [Gemüsepaprika, Peperoni]
    care: Die Königsblüte in der ersten Gabel ausbrechen und die brüchigen Triebe stützen. Grün geerntet trägt die Pflanze mehr, volle Ausfärbung dauert einige Wochen länger.
    sowing: Die Saat keimt langsam und braucht Bodenwärme; erst bei milden Nächten auspflanzen, sonst stockt das Wachstum.
    soil: Warmer, nährstoffreicher Lehm, feucht, aber ohne Nässe am Wurzelhals.
    toxic: Die Alkaloide im Laub bekommen Wiederkäuern, Pferden, Kaninchen und Geflügel schlecht; reife Schoten sind harmlos.
  pt:
    name: Pimentão
    synonyms: [Pimento]
    care: Retire a primeira flor da forquilha e escore os ramos, que quebram com o peso. Colher verde rende mais pimentões, enquanto a cor plena leva várias semanas a mais.
    sowing: A semente é lenta e pede calor constante; transplante com noites amenas, porque o frio trava a muda.
    soil: Franco, quente e fértil, úmido mas sem poças junto ao colo.
    toxic: A folhagem tem alcaloides que fazem mal a ruminantes, cavalos, coelhos e aves; o pimentão maduro é seguro.
  it:
    name: Peperone
    synonyms: []
    care: Togli il primo fiore alla biforcazione e sostieni i rami, che si spezzano sotto il carico. Raccogliendo verde si ottengono più peperoni, mentre il colore pieno richiede varie settimane in più.
    sowing: Il seme è lento e vuole un letto caldo; trapianta con notti miti, perché il freddo blocca le piantine.
    soil: Caldo, fertile e umido, senza ristagni attorno al colletto.
    toxic: Il fogliame ha alcaloidi che disturbano ruminanti, cavalli, conigli e pollame; il peperone maturo è innocuo.
  tr:
    name: Tatlı biber
    synonyms: [Dolmalık biber, Kapya, Çarliston]
    care: İlk çataldaki çiçeği koparın ve gevrek dalları yüklenmeden destekleyin. Yeşilken toplamak verimi artırır; biberin tam renk alması ise birkaç hafta daha sürer.
    sowing: Tohum geç çimlenir, alttan ısı ister; üşüyen fide duraklayacağı için dikimde ılık geceleri bekleyin.
    soil: Nem tutan ama kök boğazında su biriktirmeyen sıcak, verimli tınlı toprak.
    toxic: Yapraklardaki alkaloitler geviş getirenlere, atlara, tavşanlara ve kanatlılara dokunur; olgun biber zararsızdır.
  ar:
    name: فلفل حلو
    synonyms: [فليفلة, فلفل رومي, فلفل بارد, فلفلة]
    care: أزل الزهرة الأولى عند التفرع واسند الأغصان الهشة قبل أن تثقل. القطف والثمار خضراء يزيد عددها، أما اكتمال اللون فيحتاج أسابيع أخرى.
    sowing: البذور بطيئة وتحتاج دفئًا ثابتًا من أسفل؛ انتظر اعتدال الليالي للتشتيل لأن البرد يوقف النمو.
    soil: تربة طميية دافئة خصبة تحفظ الرطوبة ولا يركد ماؤها حول الساق.
    toxic: قلويدات الأوراق تؤذي المجترات والخيول والأرانب والدواجن، أما الفلفل الناضج فآمن.
