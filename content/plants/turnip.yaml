botanical: Brassica rapa subsp. rapa
family: Brassicaceae
group: vegetable
life: annual
part: root
sun: full
frost: hardy
waterEveryDays: 4
harvest:
  days: 55
  from: sowing
soilPh: [6.0, 6.8]
spacingCm: 12
depthCm: 1
weeks:
  sow: [-4, 4]
autumnWeeks: [-10, -6]
repeatEveryDays: 21
problems: [flea-beetles, cabbage-root-fly, clubroot, bolting]
text:
  en:
    name: Turnip
    synonyms: [White turnip]
    care: Thin early, eating the thinnings as greens, and water in dry spells or the flesh turns hot and stringy. Spring roots are best at egg size, while autumn ones can grow larger.
    sowing: Sow direct in the cool of spring and again in late summer, under fleece if flea beetles are about.
    soil: Light, cool and humus-rich, not following cabbages or their kin.
    toxic: A sudden or heavy diet of turnips can bring bloat, nitrate poisoning or choking in cattle and sheep, and taints milk.
  es:
    name: Nabo
    synonyms: [Nabiza, Grelo]
    care: Aclara pronto, aprovechando las nabizas, y riega en tiempo seco o saldrá fibroso y picante. Los de primavera están mejor del tamaño de un huevo; los de otoño pueden engordar más.
    sowing: Siembra de asiento con el fresco de primavera y a finales de verano, bajo manta si hay pulguilla.
    soil: Ligero, fresco y con humus, nunca después de coles o sus parientes.
    toxic: Dado de golpe o en exceso causa timpanismo, intoxicación por nitratos o atragantamiento en vacas y ovejas, y da sabor a la leche.
  fr:
    name: Navet
    synonyms: [Rave]
    care: Éclaircissez tôt, en mangeant les jeunes fanes, et arrosez par temps sec, sinon la chair devient piquante et filandreuse. Au printemps, cueillez à la taille d'un œuf; en automne, laissez grossir davantage.
    sowing: Semez en place au frais du printemps puis en fin d'été, sous voile si les altises rôdent.
    soil: Léger, frais et humifère, jamais après des choux ou leurs cousins.
    toxic: Donné brusquement ou en excès, il cause météorisation, intoxication aux nitrates ou étouffement chez bovins et moutons, et donne un goût au lait.
  de:
    name: Speiserübe
    synonyms: [Mairübe, Herbstrübe, Weiße Rübe, Räbe]
    care: Früh vereinzeln, das Ausgezupfte als Stielmus essen und bei Trockenheit gießen, sonst wird das Fleisch scharf und faserig. Mairüben schmecken eigroß am besten, Herbstrüben dürfen größer werden.
    sowing: Im kühlen Frühjahr und nochmals im Spätsommer direkt säen, bei Erdflöhen unter Vlies.
    soil: Leicht, kühl und humos, nicht nach Kohl oder dessen Verwandten.
    toxic: Plötzlich oder reichlich verfüttert drohen Rindern und Schafen Blähsucht, Nitratvergiftung oder Schlundverstopfung, und die Milch schmeckt danach.
  pt:
    name: Nabo
    synonyms: [Nabiça]
    care: Desbaste cedo, aproveitando as folhas, e regue na estiagem, senão a polpa fica ardida e fibrosa. Os de primavera são melhores do tamanho de um ovo; os de outono podem crescer mais.
    sowing: Semeie direto no fresco da primavera e de novo no fim do verão, sob manta se houver pulguinhas.
    soil: Leve, fresco e com húmus, nunca depois de couves ou parentes.
    toxic: Dado de repente ou em excesso causa timpanismo, intoxicação por nitrato ou engasgo em bovinos e ovelhas, e passa gosto ao leite.
  it:
    name: Rapa
    synonyms: [Rapa bianca]
    care: Dirada presto, mangiando le foglioline, e bagna col secco, altrimenti la polpa diventa piccante e fibrosa. In primavera è migliore grande come un uovo; in autunno può ingrossare di più.
    sowing: Semina a dimora col fresco primaverile e di nuovo a fine estate, sotto tessuto se girano le altiche.
    soil: Leggero, fresco e ricco di humus, mai dopo cavoli o loro parenti.
    toxic: Data di colpo o in eccesso causa meteorismo, intossicazione da nitrati o soffocamento in bovini e pecore, e altera il latte.
  tr:
    name: Şalgam
    synonyms: [Çelem]
    care: Erken seyreltip çıkanları yeşillik olarak yiyin; kurakta sulamazsanız eti acı ve lifli olur. Bahar şalgamı yumurta kadarken en iyisidir, güzlükler daha çok büyüyebilir.
    sowing: İlkbahar serinliğinde ve yaz sonunda doğrudan ekin; toprak piresi varsa örtü altına alın.
    soil: Hafif, serin, humuslu toprak; lahanagillerin ardından ekmeyin.
    toxic: Alıştırmadan ya da çok yedirilirse sığır ve koyunda şişkinlik, nitrat zehirlenmesi veya boğaz tıkanması yapar, süte koku verir.
  ar:
    name: لفت
    synonyms: [شلغم]
    care: خفّه مبكرًا وكُل ما تقلعه ورقًا، واسقه في الجفاف وإلا صار لبّه حريفًا ليفيًا. لفت الربيع أطيب بحجم البيضة، ولفت الخريف يُترك ليكبر.
    sowing: ابذره مباشرة في برودة الربيع ثم آخر الصيف، تحت غطاء إن وُجدت الخنافس البرغوثية.
    soil: تربة خفيفة باردة غنية بالدبال، لا تلي الملفوف وأقاربه.
    toxic: تقديمه فجأة أو بكثرة قد يسبب النفاخ أو التسمم بالنترات أو الغصص للأبقار والأغنام، ويغيّر طعم الحليب.
