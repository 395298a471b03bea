botanical: Onobrychis viciifolia
family: Fabaceae
group: fodder
life: perennial
part: leaf
sun: full
frost: hardy
harvest: { days: 110, from: sowing }
soilPh: [6.5, 8.0]
depthCm: 2
weeks:
  sow: [-4, 3]
problems: [root-rot, verticillium-wilt, powdery-mildew, weevils]
text:
  en:
    name: Sainfoin
    synonyms: [Holy hay, Esparcet]
    care: Take the main hay cut at half bloom, after the bees have had their share, and graze the regrowth lightly. Its tannins prevent bloat, but close grazing soon thins the stand.
    sowing: Sow inoculated seed on weed-free land, more heavily if it is still in the husk, and expect little the first year.
    soil: Dry, stony chalk or limestone; it dies out on wet or acid ground.
  es:
    name: Esparceta
    synonyms: [Pipirigallo]
    care: Da el corte principal a media floración, cuando las abejas ya la han aprovechado, y pastorea poco el rebrote. Sus taninos evitan el timpanismo, pero el pastoreo a fondo la aclara pronto.
    sowing: Siembra semilla inoculada en tierra limpia, más cantidad si va con vaina, y espera poco el primer año.
    soil: Calizo, seco y pedregoso; desaparece en terreno húmedo o ácido.
  fr:
    name: Sainfoin
    synonyms: [Esparcette]
    care: Faites la grande coupe à mi-floraison, une fois les abeilles servies, et pâturez légèrement le regain. Ses tanins évitent la météorisation, mais un pâturage ras l'éclaircit vite.
    sowing: Semez des graines inoculées sur terre propre, plus dru si elles sont en cosse, et attendez peu de la première année.
    soil: Calcaire, sec et caillouteux ; il disparaît en terrain humide ou acide.
  de:
    name: Esparsette
    synonyms: [Futter-Esparsette, Saat-Esparsette]
    care: Den Hauptschnitt zur halben Blüte nehmen, wenn die Bienen ihren Teil hatten, und den Nachwuchs nur schonend beweiden. Ihre Gerbstoffe verhindern Blähungen, doch tiefer Verbiss lichtet den Bestand rasch.
    sowing: Geimpftes Saatgut auf unkrautfreien Acker säen, ungeschält entsprechend mehr, und im ersten Jahr wenig erwarten.
    soil: Trockener, steiniger Kalkboden; auf nassem oder saurem Grund verschwindet sie.
  pt:
    name: Sanfeno
    synonyms: [Esparceta]
    care: Faça o corte principal a meia florada, depois de as abelhas aproveitarem, e pasteje pouco a rebrota. Os taninos evitam o timpanismo, mas o pastejo rente logo o raleia.
    sowing: Use semente inoculada em terra limpa, em maior quantidade se vier na vagem, e espere pouco do primeiro ano.
    soil: Calcário, seco e pedregoso; desaparece em terreno úmido ou ácido.
  it:
    name: Lupinella
    synonyms: [Crocetta]
    care: Fare il taglio principale a metà fioritura, dopo che le api ne hanno goduto, e pascolare poco il ricaccio. I tannini evitano il meteorismo, ma il pascolo raso la dirada presto.
    sowing: Seminare seme inoculato su terra pulita, di più se è vestito, e aspettarsi poco il primo anno.
    soil: Calcareo, asciutto e sassoso; scompare su terreni umidi o acidi.
  tr:
    name: Korunga
    synonyms: [Evliya otu, Görünge]
    care: Asıl biçimi arılar payını aldıktan sonra, yarı çiçekte yapın; yeni süreni hafif otlatın. Tanenleri şişkinliği önler, ama ağır otlatma tarlayı çabuk seyreltir.
    sowing: Aşılanmış tohumu otsuz tarlaya ekin, kabukluysa daha çok atın; ilk yıl fazla ürün beklemeyin.
    soil: Kıraç, taşlı, kireçli toprağın bitkisidir; ıslak ya da asitli yerde kaybolur.
  ar:
    name: عنبريس
    synonyms: [قطب, سنفوان]
    care: خذ الحشة الرئيسية في منتصف الإزهار بعد أن ينال النحل نصيبه، وارعَ ما ينمو بعدها رعيًا خفيفًا. تانيناته تمنع النفاخ، لكن الرعي الجائر يضعفه سريعًا.
    sowing: ازرع بذورًا ملقحة في أرض نظيفة، وزد الكمية إن كانت بقشرها، ولا تنتظر كثيرًا في السنة الأولى.
    soil: كلسية جافة حجرية، ويندثر في الأرض الرطبة أو الحامضية.
