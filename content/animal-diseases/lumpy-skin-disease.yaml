text:
  en:
    name: Lumpy skin disease
    signs: Firm round lumps rise all over the skin, with fever, runny eyes and a drop in milk.
    vet: Report lumps with fever the day you see them, since this insect-borne disease is notifiable; it does not infect people.
  es:
    name: Dermatosis nodular contagiosa
    signs: Brotan bultos firmes y redondos por toda la piel, con fiebre, lagrimeo y caída de la leche.
    vet: Notifica los bultos con fiebre el mismo día, ya que es obligatorio; la transmiten insectos y no afecta a las personas.
  fr:
    name: Dermatose nodulaire contagieuse
    signs: Des nodules fermes couvrent la peau, avec fièvre, larmoiement et chute du lait.
    vet: Déclarez le jour même nodules et fièvre, c’est obligatoire ; transmise par des insectes, elle ne touche pas l’homme.
  de:
    name: Lumpy-Skin-Krankheit
    signs: Überall in der Haut bilden sich derbe Knoten, dazu Fieber, Tränenfluss und Milchrückgang.
    vet: Knoten mit Fieber noch am selben Tag anzeigen, das ist Pflicht; die von Insekten übertragene Seuche befällt keine Menschen.
  pt:
    name: Dermatose nodular contagiosa
    signs: Caroços firmes e redondos surgem por toda a pele, com febre, lacrimejamento e queda do leite.
    vet: Notifique caroços com febre no mesmo dia, como manda a lei; é transmitida por insetos e não atinge pessoas.
  it:
    name: Dermatite nodulare contagiosa
    signs: Noduli duri e tondi coprono la pelle, con febbre, lacrimazione e calo del latte.
    vet: Denuncia in giornata noduli e febbre, com’è d’obbligo; la portano gli insetti e non colpisce l’uomo.
  tr:
    name: Sığırların nodüler ekzantemi
    signs: Derinin her yerinde sert, yuvarlak yumrular çıkar; ateş, göz akıntısı ve süt kaybı olur.
    vet: Ateşle birlikte yumruları gördüğünüz gün bildirmeniz zorunludur; sineklerle yayılır, insana geçmez.
  ar:
    name: الجلد العقدي
    signs: تبرز عقد صلبة مستديرة في الجلد كله مع حمى ودماع ونقص في الحليب.
    vet: أبلغ عن العقد المصحوبة بحمى يوم ظهورها فذلك إلزامي، والمرض تنقله الحشرات ولا يصيب الإنسان.
