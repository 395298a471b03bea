kind: disease
text:
  en:
    name: Fusarium wilt
    signs: In warm soil, leaves yellow and wilt, often on one side, and a cut stem shows brown veins.
    remedy: Pull affected plants with their roots and clean your tools. The fungus lasts for years, so use resistant varieties or grafted plants there.
  es:
    name: Fusariosis vascular
    signs: En suelo cálido las hojas amarillean y se marchitan, a menudo de un lado, y el tallo cortado muestra vasos pardos.
    remedy: Arranca las plantas con raíz y limpia las herramientas. El hongo dura años; usa allí variedades resistentes o plantas injertadas.
  fr:
    name: Fusariose vasculaire
    signs: En sol chaud, les feuilles jaunissent et fanent, souvent d’un côté, et la tige coupée montre des vaisseaux bruns.
    remedy: Arrachez avec les racines et nettoyez les outils. Le champignon persiste des années ; plantez-y des variétés résistantes ou greffées.
  de:
    name: Fusarium-Welke
    signs: In warmem Boden vergilben und welken Blätter, oft einseitig, und der Stängel zeigt im Schnitt braune Leitbahnen.
    remedy: Kranke Pflanzen samt Wurzel ziehen und Werkzeug reinigen. Der Pilz überdauert Jahre, daher dort resistente oder veredelte Pflanzen setzen.
  pt:
    name: Murcha de fusário
    signs: Em solo quente as folhas amarelam e murcham, muitas vezes de um lado, e o caule cortado mostra vasos escuros.
    remedy: Arranque as plantas com raiz e limpe as ferramentas. O fungo dura anos; use ali variedades resistentes ou mudas enxertadas.
  it:
    name: Fusariosi vascolare
    signs: In terreno caldo le foglie ingialliscono e avvizziscono, spesso da un lato, e il fusto tagliato mostra vasi bruni.
    remedy: Estirpa con le radici e pulisci gli attrezzi. Il fungo resta per anni; usa lì varietà resistenti o piante innestate.
  tr:
    name: Fusarium solgunluğu
    signs: Sıcak toprakta yapraklar çoğu kez tek yanlı sararıp solar; kesilen gövdede damarlar kahverengidir.
    remedy: Hasta bitkiyi köküyle söküp aletleri temizleyin. Mantar yıllarca kaldığı için orada dayanıklı çeşit veya aşılı fide kullanın.
  ar:
    name: الذبول الفيوزاريومي
    signs: في التربة الدافئة تصفرّ الأوراق وتذبل من جانب واحد غالبًا، وتظهر في مقطع الساق أوعية بنية.
    remedy: اقلع المصاب بجذوره ونظّف أدواتك. يبقى الفطر سنوات، فازرع هناك أصنافًا مقاومة أو شتلات مطعّمة.
