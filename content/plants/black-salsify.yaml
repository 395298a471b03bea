botanical: Scorzonera hispanica
family: Asteraceae
group: vegetable
life: annual
part: root
sun: full
frost: hardy
waterEveryDays: 7
harvest:
  days: 170
  from: sowing
soilPh: [6.0, 7.5]
spacingCm: 8
depthCm: 1.5
weeks:
  sow: [-4, 3]
problems: [powdery-mildew, root-knot-nematodes, rodents, rust]
text:
  en:
    name: Black salsify
    synonyms: [Scorzonera]
    care: Weed by hand among the grassy seedlings and snip off any flower stems. Dig a trench beside the row to free the brittle roots, which bleed sticky latex when broken.
    sowing: Sow the stick-like seed early and in place without snapping it; last year's packet rarely germinates.
    soil: Very deep, stoneless sand lets the thin roots run straight down.
  es:
    name: Escorzonera
    synonyms: [Salsifí negro]
    care: Escarda a mano entre las plántulas, que parecen hierba, y corta los tallos florales. Abre una zanja junto a la línea para sacar las frágiles raíces, que sueltan látex pegajoso al romperse.
    sowing: Siembra pronto y de asiento sin quebrar las semillas alargadas; las del año anterior apenas nacen.
    soil: Arena muy profunda y sin piedras, para que la raíz baje derecha.
  fr:
    name: Scorsonère
    synonyms: [Salsifis noir]
    care: Désherbez à la main entre les plantules, fines comme de l'herbe, et coupez les hampes florales. Ouvrez une tranchée le long du rang pour dégager les racines cassantes, au latex collant.
    sowing: Semez tôt et en place sans briser les graines en bâtonnet; le sachet de l'an passé lève rarement.
    soil: Un sable très profond et sans pierres laisse les racines descendre droit.
  de:
    name: Schwarzwurzel
    synonyms: [Winterspargel, Skorzonere]
    care: Zwischen den grasartigen Sämlingen von Hand jäten und Blütenstängel abschneiden. Zur Ernte neben der Reihe einen Graben ausheben, denn die spröden Stangen verlieren bei Bruch klebrigen Milchsaft.
    sowing: Die stäbchenförmigen Samen früh direkt säen, ohne sie zu knicken; Saatgut vom Vorjahr keimt kaum.
    soil: In sehr tiefem, steinfreiem Sand wachsen die dünnen Wurzeln gerade hinab.
  pt:
    name: Escorcioneira
    synonyms: [Salsifi-negro]
    care: Tire o mato à mão entre as plântulas, que parecem capim, e corte as hastes florais. Abra uma vala ao lado da linha para soltar as raízes frágeis, que vertem látex pegajoso ao quebrar.
    sowing: Semeie cedo e direto, sem partir as sementes compridas; as do ano anterior quase não nascem.
    soil: Areia bem profunda e sem pedras deixa as raízes finas descerem retas.
  it:
    name: Scorzonera
    synonyms: [Scorzanera]
    care: Diserba a mano tra le piantine, simili a fili d'erba, e taglia gli steli fiorali. Apri un fosso accanto alla fila per liberare le fragili radici, che rotte perdono lattice appiccicoso.
    sowing: Semina presto a dimora senza spezzare i semi a bastoncino; quelli dell'anno prima nascono di rado.
    soil: Una sabbia molto profonda e senza pietre lascia scendere dritte le radici.
  tr:
    name: Kara tekesakalı
    synonyms: [İskorçina, Siyah salsifi]
    care: Çimene benzeyen fidelerin arasını elle ayıklayın ve çiçek saplarını kesin. Kırılınca yapışkan süt akıtan gevrek kökleri çıkarmak için sıranın yanına hendek açın.
    sowing: Çubuk biçimli tohumları kırmadan, erkenden yerine ekin; geçen yılın tohumu pek çimlenmez.
    soil: Çok derin, taşsız kumda ince kökler dümdüz aşağı iner.
  ar:
    name: سلسفي أسود
    synonyms: [قشرون, سكورزونيرا]
    care: عشّب باليد بين بادراته الشبيهة بالنجيل وقصّ سيقانه الزهرية. احفر خندقًا بجانب الخط لتخليص جذوره الهشة التي تنزف لبنًا لزجًا إذا انكسرت.
    sowing: ازرع بذوره العصوية مبكرًا في مكانها دون كسرها، وبذور العام الماضي قلما تنبت.
    soil: رمل عميق جدًا بلا حجارة تنزل فيه الجذور الرفيعة مستقيمة.
