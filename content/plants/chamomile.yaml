botanical: Matricaria chamomilla
family: Asteraceae
group: herb
life: annual
part: flower
sun: full
frost: hardy
waterEveryDays: 6
harvest: { days: 70, from: sowing }
soilPh: [5.5, 7.0]
spacingCm: 20
weeks:
  sow: [-4, 4]
autumnWeeks: [-8, -5]
problems: [aphids, powdery-mildew, thrips]
text:
  en:
    name: Chamomile
    synonyms: [German chamomile, Camomile]
    care: Pick the heads every few days around noon, when the white petals lie flat, and more will follow. Leave the last flush to shed seed and the patch renews itself.
    sowing: Mix the dust-fine seed with sand, scatter and firm it without covering, as it needs light to sprout.
    soil: Lean, light ground is best; manure gives floppy stems and few flowers.
  es:
    name: Manzanilla
    synonyms: [Camomila, Manzanilla de Castilla]
    care: Recoge las cabezuelas cada pocos días a mediodía, con los pétalos horizontales, y saldrán más. Deja semillar la última floración y el cantero se renovará solo.
    sowing: Mezcla la diminuta semilla con arena, espárcela y apisona sin cubrir, pues necesita luz para nacer.
    soil: Mejor ligero y pobre; el estiércol da tallos flojos y pocas flores.
  fr:
    name: Camomille matricaire
    synonyms: [Camomille allemande, Petite camomille]
    care: Cueillez les capitules tous les trois ou quatre jours vers midi, pétales à l'horizontale, et d'autres suivront. Laissez grainer les derniers, la planche se renouvellera seule.
    sowing: Mêlez de sable la graine très fine, semez et tassez sans recouvrir, car elle germe à la lumière.
    soil: Maigre et léger de préférence ; le fumier donne des tiges molles et peu de fleurs.
  de:
    name: Kamille
    synonyms: [Echte Kamille]
    care: Die Köpfchen alle paar Tage mittags pflücken, wenn die weißen Zungenblüten waagerecht stehen, dann kommen neue nach. Den letzten Flor aussamen lassen, so erneuert sich das Beet selbst.
    sowing: Die staubfeine Saat mit Sand mischen, ausstreuen und nur andrücken, denn sie keimt im Licht.
    soil: Am besten mager und leicht; Mist bringt weiche Stängel und wenig Blüten.
  pt:
    name: Camomila
    synonyms: [Camomila-alemã, Matricária]
    care: Colha os capítulos a cada poucos dias, ao meio-dia, com as pétalas na horizontal, e outros virão. Deixe a última florada soltar sementes e o canteiro se renova sozinho.
    sowing: Misture a semente finíssima com areia, espalhe e firme sem cobrir, pois precisa de luz para germinar.
    soil: Melhor leve e magro; esterco dá hastes moles e poucas flores.
  it:
    name: Camomilla
    synonyms: [Camomilla comune]
    care: Cogliere i capolini ogni pochi giorni verso mezzogiorno, con i petali orizzontali, e ne verranno altri. Lasciando andare a seme gli ultimi, l'aiuola si rinnova da sola.
    sowing: Mescolare il seme finissimo con sabbia, spargerlo e pressare senza coprire, perché germina alla luce.
    soil: Meglio magro e leggero; il letame dà steli flosci e pochi fiori.
  tr:
    name: Papatya
    synonyms: [Tıbbi papatya, Alman papatyası]
    care: Çiçekleri birkaç günde bir, öğleye doğru beyaz yaprakçıklar yatayken toplayın; yenileri gelir. Son çiçekleri tohuma bırakırsanız tarh kendini yeniler.
    sowing: Toz gibi tohumu kumla karıştırıp serpin ve örtmeden bastırın; çimlenmek için ışık ister.
    soil: Zayıf, hafif toprak en iyisidir; gübre sapı yatırır, çiçeği azaltır.
  ar:
    name: بابونج
    synonyms: [شيح البابونج, بابونج ألماني]
    care: اقطف النورات كل بضعة أيام قرب الظهر حين تستوي البتلات البيضاء، فيتبعها غيرها. اترك آخر الأزهار تنثر بذورها فيتجدد الحوض وحده.
    sowing: اخلط البذور الناعمة بالرمل وانثرها واضغطها دون تغطية، لأنها تحتاج الضوء لتنبت.
    soil: الخفيفة الفقيرة أفضل، فالسماد البلدي يعطي سيقانًا رخوة وأزهارًا قليلة.
