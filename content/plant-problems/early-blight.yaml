kind: disease
text:
  en:
    name: Early blight
    signs: Dark spots ringed like a target appear on the oldest leaves, which yellow from the bottom up.
    remedy: Strip the lowest leaves and mulch against soil splash. Keep plants well fed and leave three years between tomato or potato crops.
  es:
    name: Tizón temprano
    signs: Salen manchas oscuras con anillos de diana en las hojas viejas, que amarillean de abajo arriba.
    remedy: Quita las hojas bajas y acolcha contra las salpicaduras. Abona bien y deja tres años entre cultivos de tomate o patata.
  fr:
    name: Alternariose
    signs: Des taches sombres en cible marquent les vieilles feuilles, qui jaunissent de bas en haut.
    remedy: Effeuillez la base et paillez contre les éclaboussures. Nourrissez bien les plants et attendez trois ans entre tomates ou pommes de terre.
  de:
    name: Dürrfleckenkrankheit
    signs: Auf den ältesten Blättern erscheinen dunkle Flecken mit Zielscheibenringen, das Laub vergilbt von unten her.
    remedy: Untere Blätter entfernen und gegen Spritzwasser mulchen. Gut ernähren und drei Jahre Pause zwischen Tomaten oder Kartoffeln lassen.
  pt:
    name: Pinta-preta
    signs: Manchas escuras com anéis de alvo surgem nas folhas velhas, que amarelam de baixo para cima.
    remedy: Tire as folhas baixas e cubra o solo contra respingos. Adube bem e espere três anos entre cultivos de tomate ou batata.
  it:
    name: Alternariosi
    signs: Macchie scure ad anelli concentrici compaiono sulle foglie vecchie, che ingialliscono dal basso.
    remedy: Sfoglia la base e pacciama contro gli schizzi. Nutri bene le piante e lascia tre anni tra pomodori o patate.
  tr:
    name: Erken yaprak yanıklığı
    signs: Yaşlı yapraklarda iç içe halkalı koyu lekeler çıkar, bitki alttan yukarı sararır.
    remedy: Alt yaprakları alın, toprak sıçramasın diye malç serin. Bitkiyi iyi besleyin, domates veya patatese üç yıl ara verin.
  ar:
    name: اللفحة المبكرة
    signs: تظهر على أقدم الأوراق بقع داكنة بحلقات متداخلة، ويصفرّ النبات من أسفل إلى أعلى.
    remedy: انزع الأوراق السفلى وغطِّ التربة لمنع تطايرها. سمّد جيدًا واترك ثلاث سنوات بين زراعات الطماطم أو البطاطس.
