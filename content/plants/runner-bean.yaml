botanical: Phaseolus coccineus
family: Fabaceae
group: vegetable
life: annual
part: fruit
sun: full
frost: tender
waterEveryDays: 2
harvest:
  days: 85
  from: sowing
soilPh: [6.0, 7.0]
spacingCm: 20
depthCm: 5
weeks:
  startIndoors: [-3, -1]
  plantOut: [1, 4]
  sow: [1, 7]
problems: [aphids, slugs, rust, bacterial-blight, spider-mites]
text:
  en:
    name: Runner bean
    synonyms: [Scarlet runner]
    care: Keep the roots wet during flowering, as drought and hot nights make the blossom drop unset. Pinch out the tips at the top of the canes and pick before the pods grow stringy.
    sowing: Put up strong, tall supports first, then push two seeds in at the foot of each.
    soil: A deep trench packed with compost the winter before holds the moisture it craves.
    toxic: Uncooked seeds, pods and the fleshy roots hold lectins harmful to pigs, horses, ruminants and poultry.
  es:
    name: Judía escarlata
    synonyms: [Ayocote, Judión, Judía pinta trepadora]
    care: Mantén húmeda la raíz en floración, porque la sequía y las noches calurosas tiran la flor. Despunta al llegar a lo alto de las cañas y recoge antes de que la vaina haga hebra.
    sowing: Levanta primero tutores altos y firmes y entierra dos semillas al pie de cada uno.
    soil: Una zanja honda rellena de compost en invierno guarda la humedad que necesita.
    toxic: Semillas, vainas y raíces carnosas crudas llevan lectinas dañinas para cerdos, caballos, rumiantes y aves.
  fr:
    name: Haricot d'Espagne
    synonyms: [Haricot écarlate]
    care: Gardez le pied humide pendant la floraison, car sécheresse et nuits chaudes font couler les fleurs. Pincez au sommet des rames et cueillez avant que les gousses prennent des fils.
    sowing: Dressez d'abord de hautes perches solides, puis enfoncez deux graines au pied de chacune.
    soil: Une tranchée profonde garnie de compost en hiver retient l'eau qu'il réclame.
    toxic: Crus, les grains, gousses et racines charnues contiennent des lectines nocives aux porcs, chevaux, ruminants et volailles.
  de:
    name: Feuerbohne
    synonyms: [Prunkbohne, Käferbohne]
    care: Zur Blüte stets feucht halten, denn bei Trockenheit und heißen Nächten fallen die Blüten ab. Die Triebe am Stangenende kappen und pflücken, bevor die Hülsen Fäden bekommen.
    sowing: Zuerst hohe, standfeste Stangen setzen, dann an jede zwei Kerne legen.
    soil: Ein tiefer, im Winter mit Kompost gefüllter Graben speichert die nötige Feuchte.
    toxic: Ungekochte Samen, Hülsen und die fleischigen Wurzeln schaden durch Lektine Schweinen, Pferden, Wiederkäuern und Geflügel.
  pt:
    name: Feijão-da-espanha
    synonyms: [Feijoca, Feijão-escarlate]
    care: Mantenha a raiz úmida na florada, pois seca e noites quentes derrubam as flores. Desponte no alto das varas e colha antes que as vagens criem fio.
    sowing: Arme primeiro tutores altos e firmes e enterre duas sementes ao pé de cada um.
    soil: Uma vala funda, cheia de composto desde o inverno, guarda a umidade de que precisa.
    toxic: Sementes, vagens e raízes carnudas cruas têm lectinas nocivas a porcos, cavalos, ruminantes e aves.
  it:
    name: Fagiolo di Spagna
    synonyms: [Fagiolo scarlatto, Fagiolana]
    care: Tieni umide le radici in fioritura, perché siccità e notti calde fanno cadere i fiori. Cima in vetta alle canne e raccogli prima che i baccelli facciano il filo.
    sowing: Monta prima sostegni alti e robusti, poi interra due semi al piede di ciascuno.
    soil: Una fossa profonda riempita di compost in inverno trattiene l'umidità che gli serve.
    toxic: Semi, baccelli e radici carnose crudi hanno lectine dannose per maiali, cavalli, ruminanti e pollame.
  tr:
    name: Ateş fasulyesi
    synonyms: [Bombay fasulyesi, İspanyol fasulyesi]
    care: Çiçeklenmede kökleri nemli tutun; kuraklık ve sıcak geceler çiçek döktürür. Sırığın tepesine varınca uç alın ve baklaları kılçıklanmadan toplayın.
    sowing: Önce uzun, sağlam sırıkları çakın, sonra her birinin dibine iki tohum bastırın.
    soil: Kıştan kompostla doldurulan derin bir hendek, istediği nemi saklar.
    toxic: Pişmemiş tane, bakla ve etli köklerdeki lektinler domuz, at, geviş getiren ve kanatlılara zararlıdır.
  ar:
    name: فاصولياء قرمزية
    synonyms: [فاصوليا مدادة, فاصوليا إسبانية]
    care: أبقِ الجذور رطبة وقت الإزهار، فالعطش والليالي الحارة يسقطان الزهر. قصّ القمم عند بلوغها أعلى القصب، واقطف قبل أن تتكون الخيوط في القرون.
    sowing: انصب أولًا دعامات طويلة متينة، ثم اغرز بذرتين عند قاعدة كل منها.
    soil: خندق عميق يُملأ بالكمبوست منذ الشتاء يحفظ لها ما تطلبه من رطوبة.
    toxic: البذور والقرون والجذور اللحمية غير المطبوخة تحوي لكتينات تضر الخنازير والخيول والمجترات والدواجن.
