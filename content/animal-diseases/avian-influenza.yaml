text:
  en:
    name: Bird flu
    signs: Birds die suddenly or droop with swollen heads and blue combs, though ducks may show little.
    vet: Report unexplained deaths at once and do not touch the birds bare-handed, as it is notifiable and can make people seriously ill.
  es:
    name: Gripe aviar
    signs: Las aves mueren de golpe o decaen con la cabeza hinchada y la cresta azul, aunque los patos apenas lo muestran.
    vet: Declara enseguida las muertes sin explicación y no las toques sin guantes, pues es obligatorio y puede enfermar gravemente a las personas.
  fr:
    name: Grippe aviaire
    signs: Les volailles meurent subitement ou s’affaissent, tête enflée et crête bleue, mais les canards montrent parfois peu de signes.
    vet: Déclarez aussitôt toute mort inexpliquée et ne touchez rien à mains nues, car c’est obligatoire et l’homme peut tomber gravement malade.
  de:
    name: Geflügelpest (Vogelgrippe)
    signs: Vögel verenden plötzlich oder sitzen matt mit geschwollenem Kopf und blauem Kamm, Enten zeigen oft wenig.
    vet: Unerklärte Todesfälle sofort anzeigen und die Tiere nicht mit bloßen Händen anfassen, denn es besteht Anzeigepflicht und Menschen können schwer erkranken.
  pt:
    name: Gripe aviária
    signs: As aves morrem de repente ou ficam prostradas, com cabeça inchada e crista roxa, embora os patos mostrem pouco.
    vet: Notifique já mortes sem explicação e não toque nas aves sem luvas, pois é obrigatório e pessoas podem adoecer gravemente.
  it:
    name: Influenza aviaria
    signs: Gli uccelli muoiono di colpo o sono prostrati, con testa gonfia e cresta blu, ma le anatre mostrano poco.
    vet: Denuncia subito le morti inspiegate e non toccarli a mani nude, perché è obbligatorio e l’uomo può ammalarsi gravemente.
  tr:
    name: Kuş gribi
    signs: Kanatlılar aniden ölür ya da başı şişip ibiği morararak çöker; ördeklerde belirti az olabilir.
    vet: Açıklanamayan ölümleri hemen bildirin, hayvanlara çıplak elle dokunmayın; ihbarı zorunludur ve insanı ağır hasta edebilir.
  ar:
    name: إنفلونزا الطيور
    signs: تنفق الطيور فجأة أو تخمل مع تورم الرأس وزرقة العرف، وقد لا يظهر على البط شيء يذكر.
    vet: أبلغ فورًا عن النفوق غير المفسَّر ولا تلمس الطيور بيد عارية، فالتبليغ واجب وقد تُمرض الإنسان مرضًا شديدًا.
