text:
  en:
    name: Botulism
    signs: Legs, wings and then the neck go limp after feeding in warm stagnant water or on rotting matter.
    vet: Lift limp birds out of the water and call immediately; never eat them or their eggs.
  es:
    name: Botulismo
    signs: Patas, alas y luego el cuello quedan flácidos tras comer en agua estancada y tibia o entre restos podridos.
    vet: Saca del agua a las aves flácidas y llama de inmediato; no consumas su carne ni sus huevos.
  fr:
    name: Botulisme
    signs: Pattes, ailes puis cou deviennent flasques après un repas en eau tiède stagnante ou sur des matières pourries.
    vet: Sortez de l’eau les oiseaux atteints et appelez immédiatement ; ne consommez ni leur chair ni leurs œufs.
  de:
    name: Botulismus
    signs: Nach dem Gründeln in warmem, stehendem Wasser oder Fauligem erschlaffen Beine, Flügel und dann der Hals.
    vet: Schlaffe Tiere aus dem Wasser holen und sofort anrufen; weder Fleisch noch Eier verzehren.
  pt:
    name: Botulismo
    signs: Pernas, asas e depois o pescoço ficam moles após comer em água parada e morna ou em matéria podre.
    vet: Tire da água as aves moles e chame imediatamente; não consuma a carne nem os ovos.
  it:
    name: Botulismo
    signs: Zampe, ali e poi il collo si afflosciano dopo aver mangiato in acqua tiepida stagnante o tra materia marcia.
    vet: Togli dall’acqua gli animali flaccidi e chiama subito; non consumarne carne né uova.
  tr:
    name: Botulizm
    signs: Ilık durgun suda veya çürümüş artıkta beslendikten sonra bacaklar, kanatlar, ardından boyun gevşer.
    vet: Gevşeyen hayvanları sudan çıkarıp hemen arayın; etini de yumurtasını da yemeyin.
  ar:
    name: التسمم الوشيقي
    signs: ترتخي الساقان ثم الجناحان فالعنق بعد الأكل من ماء راكد دافئ أو مواد متعفنة.
    vet: أخرج الطيور المرتخية من الماء واتصل فورًا، ولا تأكل لحمها ولا بيضها.
