kind: pest
text:
  en:
    name: Colorado beetle
    signs: Yellow-and-black striped beetles and humped red larvae strip potato and aubergine leaves, with orange eggs underneath.
    remedy: Pick off beetles, larvae and eggs every few days, mulch with straw and plant far from last year's patch. Report it in countries where it is not established, such as Britain and Ireland.
  es:
    name: Escarabajo de la patata
    signs: Escarabajos a rayas amarillas y negras y larvas rojizas devoran las hojas de patatas y berenjenas, con huevos naranjas en el envés.
    remedy: Recoge adultos, larvas y huevos cada pocos días, acolcha con paja y planta lejos de la parcela anterior. Avisa a sanidad vegetal donde aún no esté presente.
  fr:
    name: Doryphore
    signs: Des coléoptères rayés de jaune et de noir et des larves rouges bossues dévorent pommes de terre et aubergines, avec des œufs orange sous les feuilles.
    remedy: Ramassez adultes, larves et œufs deux fois par semaine, paillez et plantez loin de la parcelle précédente. Signalez-le dans les pays où il n'est pas installé.
  de:
    name: Kartoffelkäfer
    signs: Gelb-schwarz gestreifte Käfer und bucklige rote Larven fressen Kartoffeln und Auberginen kahl, unter den Blättern kleben orange Eier.
    remedy: Käfer, Larven und Eier alle paar Tage absammeln, mit Stroh mulchen und weit weg vom Vorjahresbeet pflanzen. In bisher befallsfreien Ländern ist er meldepflichtig.
  pt:
    name: Escaravelho-da-batata
    signs: Besouros listrados de amarelo e preto e larvas vermelhas desfolham batatas e berinjelas, com ovos laranja sob as folhas.
    remedy: Cate adultos, larvas e ovos a cada poucos dias, cubra o solo com palha e plante longe da área anterior. Avise a defesa vegetal onde ele ainda não existe, como no Brasil.
  it:
    name: Dorifora
    signs: Coleotteri a strisce gialle e nere e larve rosse gibbose spogliano patate e melanzane, con uova arancioni sotto le foglie.
    remedy: Raccogliere adulti, larve e uova ogni pochi giorni, pacciamare con paglia e piantare lontano dall'appezzamento precedente. Va segnalata dove non è ancora insediata.
  tr:
    name: Patates böceği
    signs: Sarı siyah çizgili böcekler ve kambur kırmızı larvalar patates ve patlıcanı yapraksız bırakır; yaprak altında turuncu yumurtalar olur.
    remedy: Ergin, larva ve yumurtaları birkaç günde bir toplayın, saman serin, geçen yılki yerden uzağa dikin. Henüz görülmediği bölgelerde tarım müdürlüğüne bildirin.
  ar:
    name: خنفساء كولورادو
    signs: خنافس مخططة بالأصفر والأسود ويرقات حمراء محدبة تلتهم أوراق البطاطس والباذنجان، وتحت الأوراق بيض برتقالي.
    remedy: اجمع الخنافس واليرقات والبيض كل بضعة أيام، وافرش القش، وازرع بعيدًا عن موضع العام الماضي. أبلغ وقاية النبات في البلدان التي لم تستوطنها.
