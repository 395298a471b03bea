botanical: Lagenaria siceraria
family: Cucurbitaceae
group: vegetable
life: annual
part: fruit
sun: full
frost: tender
waterEveryDays: 3
harvest:
  days: 80
  from: sowing
soilPh: [6.0, 7.0]
spacingCm: 120
depthCm: 2.5
weeks:
  startIndoors: [-4, -2]
  plantOut: [2, 4]
  sow: [2, 6]
problems: [downy-mildew, powdery-mildew, fruit-flies, anthracnose]
text:
  en:
    name: Bottle gourd
    synonyms: [Calabash, Lauki, Dudhi]
    care: Give it a stout pergola and hand-pollinate the white flowers at dusk if moths are scarce. Eat the fruit young, discarding any that tastes bitter, or leave it to dry into a flask.
    sowing: Nick the corky seed coat and soak for a day, or germination drags on for weeks.
    soil: A wide, well-manured pit in light ground that drains after storms.
  es:
    name: Calabaza de peregrino
    synonyms: [Guaje, Porongo, Calabaza vinatera]
    care: Dale una pérgola fuerte y poliniza sus flores blancas al anochecer si faltan polillas. Come el fruto tierno, desechando el que amargue, o déjalo secar para hacer recipientes.
    sowing: Haz una muesca en la cáscara de la semilla y remójala un día, o tardará semanas en nacer.
    soil: Un hoyo ancho y estercolado en tierra ligera que escurra tras las tormentas.
  fr:
    name: Calebasse
    synonyms: [Gourde, Cougourde]
    care: Offrez-lui une pergola solide et pollinisez ses fleurs blanches au crépuscule si les papillons de nuit manquent. Mangez le fruit jeune, jamais s'il est amer, ou laissez-le sécher en gourde.
    sowing: Entaillez la coque liégeuse de la graine et trempez-la un jour, sinon la levée traîne des semaines.
    soil: Une large fosse bien fumée, en terre légère qui ressuie après l'orage.
  de:
    name: Flaschenkürbis
    synonyms: [Kalebasse, Herkuleskeule]
    care: Eine stabile Pergola bieten und die weißen Blüten abends von Hand bestäuben, wenn Nachtfalter fehlen. Früchte jung essen, bittere wegwerfen, oder sie zu Gefäßen austrocknen lassen.
    sowing: Die korkige Samenschale anritzen und einen Tag einweichen, sonst zieht sich die Keimung über Wochen.
    soil: Eine weite, mit Mist gefüllte Grube in leichtem, rasch abtrocknendem Boden.
  pt:
    name: Cabaça
    synonyms: [Porongo, Caxi, Abóbora-d'água]
    care: Dê a ela uma latada forte e polinize as flores brancas ao anoitecer se faltarem mariposas. Coma o fruto novo, descartando o que amargar, ou deixe secar para fazer cuias.
    sowing: Lasque a casca grossa da semente e deixe um dia de molho, senão leva semanas para nascer.
    soil: Cova larga e bem estercada em terra leve, que escoe depois dos temporais.
  it:
    name: Zucca da vino
    synonyms: [Lagenaria, Cucuzza, Zucca a fiasco]
    care: Dalle una pergola robusta e impollina i fiori bianchi al tramonto se mancano le falene. Mangia il frutto giovane, scartando quelli amari, oppure lascialo seccare per farne una fiasca.
    sowing: Incidi il guscio sugheroso del seme e ammollalo un giorno, altrimenti nasce dopo settimane.
    soil: Una buca larga e letamata in terra leggera, che scoli dopo i temporali.
  tr:
    name: Su kabağı
    synonyms: [Susak, Asma kabağı]
    care: Sağlam bir çardağa sardırın; gece kelebeği azsa beyaz çiçekleri akşamüstü elle tozlayın. Meyveyi körpeyken yiyin, acı olanı atın ya da kap yapmak için dalında kurutun.
    sowing: Tohumun kalın kabuğunu çentip bir gün suda bekletin, yoksa çıkış haftalar sürer.
    soil: Sağanaktan sonra suyunu çeken hafif toprakta geniş, bol gübreli bir ocak.
  ar:
    name: قرع القنينة
    synonyms: [دباء, قرع سلاوي, يقطين أخضر]
    care: أقم له عريشة متينة ولقّح أزهاره البيضاء عند الغروب إن قلّ فراش الليل. كُل الثمار غضة وارمِ المرّ منها، أو اتركها تجف لتصير أوعية.
    sowing: اخدش قشرة البذرة السميكة وانقعها يومًا، وإلا تأخر الإنبات أسابيع.
    soil: حفرة واسعة جيدة التسميد في أرض خفيفة تصرف ماء الأمطار.
