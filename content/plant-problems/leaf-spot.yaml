kind: disease
text:
  en:
    name: Leaf spot
    signs: Small tan or grey spots with dark rims multiply and merge until the leaf withers.
    remedy: A few spots do little harm; remove the worst leaves and keep the foliage dry. Rake up in autumn and rotate annual crops.
  es:
    name: Mancha foliar
    signs: Pequeñas manchas pardas o grises de borde oscuro se multiplican y se unen hasta secar la hoja.
    remedy: Unas pocas apenas dañan; quita las peores hojas y no mojes el follaje. Recoge la hojarasca en otoño y rota los cultivos anuales.
  fr:
    name: Taches foliaires
    signs: De petites taches beiges ou grises cernées de sombre se multiplient et se rejoignent jusqu’à dessécher la feuille.
    remedy: Quelques taches nuisent peu ; retirez les pires feuilles et gardez le feuillage sec. Ratissez en automne et faites tourner les annuelles.
  de:
    name: Blattfleckenkrankheit
    signs: Kleine hellbraune oder graue, dunkel umrandete Flecken fließen zusammen, bis das Blatt verdorrt.
    remedy: Einzelne Flecken schaden kaum; stark befallene Blätter entfernen und das Laub trocken halten. Im Herbst abrechen und bei Einjährigen das Beet wechseln.
  pt:
    name: Mancha foliar
    signs: Pequenas manchas pardas ou cinzentas de borda escura se multiplicam e se juntam até secar a folha.
    remedy: Poucas manchas quase não prejudicam; tire as piores folhas e não molhe a folhagem. Recolha as caídas no outono e faça rotação das anuais.
  it:
    name: Maculatura fogliare
    signs: Piccole macchie nocciola o grigie dal bordo scuro si moltiplicano e confluiscono fino a seccare la foglia.
    remedy: Poche macchie fanno poco danno; togli le foglie peggiori e tieni asciutta la chioma. Rastrella in autunno e ruota le annuali.
  tr:
    name: Yaprak lekesi
    signs: Koyu kenarlı küçük bej veya gri lekeler çoğalıp birleşir ve yaprağı kurutur.
    remedy: Birkaç leke pek zarar vermez; en kötü yaprakları alın ve yaprakları ıslatmayın. Sonbaharda döküntüyü toplayın, tek yıllıklarda ekim nöbeti yapın.
  ar:
    name: تبقع الأوراق
    signs: بقع صغيرة بنية فاتحة أو رمادية داكنة الحافة تتكاثر وتلتحم حتى تجف الورقة.
    remedy: البقع القليلة لا تضر كثيرًا، فأزل أسوأ الأوراق وأبقِ الورق جافًا. اجمع المتساقط خريفًا واتبع دورة زراعية للحوليات.
