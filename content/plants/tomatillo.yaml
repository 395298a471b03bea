botanical: Physalis philadelphica
family: Solanaceae
group: vegetable
life: annual
part: fruit
sun: full
frost: tender
waterEveryDays: 3
harvest:
  days: 75
  from: transplanting
soilPh: [6.0, 7.0]
spacingCm: 75
depthCm: 0.5
weeks:
  startIndoors: [-7, -5]
  plantOut: [1, 4]
problems: [flea-beetles, leaf-beetles, fruit-worms, mosaic-virus]
text:
  en:
    name: Tomatillo
    synonyms: [Husk tomato]
    care: Grow at least two, because a lone plant sets only empty lanterns, and cage the sprawling stems. Pick when the fruit fills and splits its husk but is still green and firm.
    sowing: Seedlings stretch quickly, so do not start too soon; fallen fruit often sows next year's crop.
    soil: Ordinary free-draining ground will do, as rich beds make rank growth.
    toxic: Husks, foliage and immature berries are poisonous to horses, ruminants and poultry.
  es:
    name: Tomatillo
    synonyms: [Tomate verde, Tomate de cáscara, Miltomate]
    care: Pon al menos dos matas, porque una sola da farolillos vacíos, y sujeta sus tallos rastreros. Cosecha cuando el fruto llene y rompa la cáscara, todavía verde y firme.
    sowing: Las plántulas se estiran enseguida, así que no te adelantes; los frutos caídos suelen resembrarse solos.
    soil: Basta una tierra corriente que drene; en la muy rica se va en follaje.
    toxic: La cáscara, el follaje y las bayas inmaduras son tóxicos para caballos, rumiantes y aves.
  fr:
    name: Tomatille
    synonyms: [Tomatillo, Coqueret du Mexique]
    care: Plantez au moins deux pieds, car seul il ne donne que des lanternes vides, et soutenez ses tiges étalées. Cueillez quand le fruit, encore vert et ferme, fend son enveloppe.
    sowing: Les semis filent vite, ne commencez donc pas trop tôt; les fruits tombés se ressèment souvent.
    soil: Une terre ordinaire et drainée suffit; trop riche, elle ne donne que des tiges.
    toxic: Enveloppes, feuillage et baies immatures sont toxiques pour les chevaux, les ruminants et la volaille.
  de:
    name: Tomatillo
    synonyms: [Mexikanische Blasenkirsche]
    care: Mindestens zwei Pflanzen setzen, denn eine allein bildet nur leere Lampions, und die ausladenden Triebe stützen. Ernten, wenn die noch grüne, feste Frucht ihre Hülle sprengt.
    sowing: Sämlinge werden rasch lang, daher nicht zu früh beginnen; Fallfrüchte säen sich oft selbst aus.
    soil: Normale, durchlässige Gartenerde genügt, fette Beete treiben nur Kraut.
    toxic: Hüllen, Laub und unentwickelte Beeren sind für Pferde, Wiederkäuer und Geflügel giftig.
  pt:
    name: Tomatillo
    synonyms: [Tomatilho, Tomate-mexicano]
    care: Plante ao menos dois pés, porque um sozinho só dá lanternas vazias, e ampare os ramos esparramados. Colha quando o fruto, ainda verde e firme, encher e romper o invólucro.
    sowing: As mudas esticam depressa, então não comece cedo demais; os frutos caídos costumam nascer sozinhos.
    soil: Basta terra comum bem drenada; a muito rica só produz ramagem.
    toxic: Invólucros, folhagem e bagas imaturas são tóxicos para cavalos, ruminantes e aves.
  it:
    name: Tomatillo
    synonyms: [Alchechengi messicano]
    care: Coltiva almeno due piante, perché una sola fa lanterne vuote, e sostieni i fusti ricadenti. Raccogli quando il frutto, ancora verde e sodo, riempie e spacca l'involucro.
    sowing: Le piantine filano in fretta, quindi non anticipare troppo; i frutti caduti spesso si riseminano da soli.
    soil: Basta una terra comune ben drenata; quella grassa dà solo vegetazione.
    toxic: Involucri, fogliame e bacche immature sono velenosi per cavalli, ruminanti e pollame.
  tr:
    name: Tomatillo
    synonyms: [Meksika domatesi]
    care: En az iki kök dikin, çünkü tek bitki yalnızca boş fener bağlar; yayılan dalları kafese alın. Meyve henüz yeşil ve sertken, kılıfını doldurup yırtınca toplayın.
    sowing: Fideler çabuk boya kaçar, çok erken başlamayın; dökülen meyveler çoğu kez kendiliğinden biter.
    soil: Sıradan süzek toprak yeter; çok kuvvetli toprakta yalnızca dal yapar.
    toxic: Kılıfı, yaprakları ve ham meyveleri atlar, geviş getirenler ve kanatlılar için zehirlidir.
  ar:
    name: توماتيو
    synonyms: [طماطم مكسيكية, حرنكش مكسيكي]
    care: ازرع نبتتين على الأقل لأن المنفردة لا تعطي إلا أغلفة فارغة، واسند سيقانها المفترشة. اقطف حين تملأ الثمرة غلافها وتشقه وهي ما تزال خضراء صلبة.
    sowing: تستطيل البادرات سريعًا فلا تبكر كثيرًا، وكثيرًا ما تنبت الثمار الساقطة وحدها في العام التالي.
    soil: تكفيه تربة عادية جيدة الصرف، فالغنية تدفعه إلى النمو الخضري.
    toxic: الأغلفة والأوراق والثمار الفجة سامة للخيول والمجترات والدواجن.
