kind: disease
text:
  en:
    name: Citrus greening
    signs: Leaves mottle yellow unevenly on either side of the midrib, and fruit stays small, lopsided, green and bitter.
    remedy: It is incurable, so report it to the plant health service and remove confirmed trees. Buy certified plants and control the psyllids that spread it.
  es:
    name: Huanglongbing (HLB)
    signs: Las hojas muestran un moteado amarillo asimétrico y el fruto queda pequeño, torcido, verde y amargo.
    remedy: Es incurable; avisa a sanidad vegetal y elimina los árboles confirmados. Compra plantas certificadas y controla los psílidos que lo propagan.
  fr:
    name: Maladie du dragon jaune
    signs: Les feuilles se marbrent de jaune sans symétrie, et les fruits restent petits, difformes, verts et amers.
    remedy: Elle est incurable ; prévenez le service phytosanitaire et arrachez les arbres reconnus atteints. Achetez des plants certifiés et combattez les psylles vecteurs.
  de:
    name: Citrus-Greening
    signs: Die Blätter sind beiderseits der Mittelrippe ungleich gelb gescheckt, die Früchte bleiben klein, schief, grün und bitter.
    remedy: Die Krankheit ist unheilbar, daher dem Pflanzenschutzdienst melden und bestätigte Bäume roden. Zertifizierte Pflanzen kaufen und die übertragenden Blattflöhe bekämpfen.
  pt:
    name: Greening (HLB)
    signs: As folhas ficam com mosqueado amarelo assimétrico, e o fruto sai pequeno, torto, verde e amargo.
    remedy: É incurável; avise a defesa vegetal e elimine as árvores confirmadas. Compre mudas certificadas e controle o psilídeo transmissor.
  it:
    name: Inverdimento degli agrumi (HLB)
    signs: Le foglie si chiazzano di giallo in modo asimmetrico e i frutti restano piccoli, storti, verdi e amari.
    remedy: È incurabile; avvisa il servizio fitosanitario ed estirpa gli alberi risultati infetti. Compra piante certificate e controlla le psille vettrici.
  tr:
    name: Turunçgil yeşillenme hastalığı
    signs: Yaprak orta damarın iki yanında eşitsiz sararır; meyve küçük, yamuk, yeşil ve acı kalır.
    remedy: Tedavisi yoktur; tarım müdürlüğüne bildirin ve doğrulanan ağaçları sökün. Sertifikalı fidan alın, taşıyıcı psillidle mücadele edin.
  ar:
    name: اخضرار الحمضيات
    signs: تتبرقش الأوراق بصفرة غير متناظرة حول العرق الأوسط، وتبقى الثمار صغيرة معوجة خضراء مرّة.
    remedy: لا شفاء منه، فأبلغ مصلحة وقاية النبات واقلع الأشجار المؤكدة إصابتها. اشترِ شتلات معتمدة وكافح حشرة البسيلا الناقلة.
