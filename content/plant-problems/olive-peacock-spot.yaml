kind: disease
text:
  en:
    name: Olive peacock spot
    signs: Sooty rings with a yellow halo mark olive leaves, which fall and leave the lower branches bare.
    remedy: Prune for light and air and limit nitrogen. In damp groves, apply an approved copper spray before the autumn and spring rains.
  es:
    name: Repilo
    signs: Anillos oscuros con halo amarillo marcan las hojas del olivo, que caen y desnudan las ramas bajas.
    remedy: Poda para dar luz y aire y limita el nitrógeno. En olivares húmedos aplica cobre autorizado antes de las lluvias de otoño y primavera.
  fr:
    name: Œil de paon
    signs: Des cercles sombres à halo jaune marquent les feuilles d’olivier, qui tombent et dénudent les branches basses.
    remedy: Taillez pour la lumière et l’air, et modérez l’azote. En verger humide, appliquez un cuivre autorisé avant les pluies d’automne et de printemps.
  de:
    name: Pfauenaugenkrankheit
    signs: Rußige Ringe mit gelbem Hof zeichnen Olivenblätter, die abfallen und die unteren Äste kahl lassen.
    remedy: Auf Licht und Luft schneiden und Stickstoff begrenzen. In feuchten Hainen vor den Herbst- und Frühjahrsregen ein zugelassenes Kupfermittel ausbringen.
  pt:
    name: Olho-de-pavão
    signs: Anéis escuros com halo amarelo marcam as folhas da oliveira, que caem e desnudam os ramos baixos.
    remedy: Pode para entrar luz e ar e limite o nitrogênio. Em olivais úmidos aplique cobre autorizado antes das chuvas de outono e primavera.
  it:
    name: Occhio di pavone
    signs: Anelli fuligginosi con alone giallo segnano le foglie dell’olivo, che cadono spogliando i rami bassi.
    remedy: Pota per dare luce e aria e contieni l’azoto. Negli oliveti umidi usa un rameico autorizzato prima delle piogge autunnali e primaverili.
  tr:
    name: Zeytin halkalı lekesi
    signs: Zeytin yaprağında sarı haleli isli halkalar çıkar; yapraklar dökülür, alt dallar çıplak kalır.
    remedy: Işık ve hava girecek biçimde budayın, azotu sınırlayın. Nemli zeytinlikte güz ve bahar yağmurlarından önce ruhsatlı bakırlı ilaç atın.
  ar:
    name: عين الطاووس
    signs: حلقات داكنة بهالة صفراء على أوراق الزيتون، فتسقط وتتعرى الأفرع السفلى.
    remedy: قلّم ليدخل الضوء والهواء وحدّ من الآزوت. في البساتين الرطبة رشّ مركبًا نحاسيًا مرخصًا قبل أمطار الخريف والربيع.
